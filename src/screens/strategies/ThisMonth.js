import { memo } from 'react';
import { View } from 'react-native';
import { Figure } from '../../components/Figure';
import { Card, Divider, Spread } from '../../components/layout';
import { ShortList } from '../../components/ShortList';
import { Caption, Heading, Strong } from '../../components/text';
import { firstMonthPayments } from '../../engine';
import { formatDay } from '../../utils/dates';

const Payment = memo(function Payment({ debt, total, own, extra, rolledOver, money }) {
    const parts = [
        `${money(own)} payment`,
        extra > 0 && `${money(extra)} extra`,
        rolledOver > 0 && `${money(rolledOver)} rolled over`,
    ].filter(Boolean);
    return (
        <View accessible testID="month payment">
            <Spread>
                <Strong>{debt.name}</Strong>
                <Figure tone={total > own ? 'highlight' : 'text'}>{money(total)}</Figure>
            </Spread>
            {total > own && <Caption $tone="highlight">{parts.join(' + ')}</Caption>}
            <Caption>{`Due ${formatDay(debt.firstDue)}`}</Caption>
        </View>
    );
});

export const ThisMonth = ({ debts, plan, comparison, money }) => {
    const { payments, total } = firstMonthPayments(debts, plan, comparison);
    return (
        <Card>
            <Heading>This month’s payments</Heading>
            <ShortList items={payments} noun="payments">
                {(payment) => <Payment key={payment.debt.id} {...payment} money={money} />}
            </ShortList>
            <Divider />
            <Spread accessible testID="month total">
                <Strong>In all</Strong>
                <Figure size={17}>{money(total)}</Figure>
            </Spread>
        </Card>
    );
};
