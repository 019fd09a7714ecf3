import { View } from 'react-native';
import { Card } from '../../components/frame/layout';
import { Caption, Heading, Strong } from '../../components/display/text';
import { holdingPayment, isActive, laterFirstBill, savings, projectDebt } from '../../engine';
import { formatDay } from '../../utils/dates';
import { formatCount } from '../../utils/money';
import { changeHeadline, newTermsPhrase } from '../../utils/termsWording';
import { duration, payoffLabel } from '../../utils/wording';

const holdingLine = (debt, money) => {
    const held = holdingPayment(debt);
    const saved = savings(held, projectDebt(debt));
    const holding = `Holding today’s ${money.due(held.payment)}`;
    if (!held.date) return undefined;
    if (!saved) return `${holding} would clear it in ${payoffLabel(held)}.`;
    return saved.months > 0 && saved.interest > 0
        ? `${holding} would clear it ${duration(saved.months)} sooner and save ${money(saved.interest)}.`
        : undefined;
};

const termsOf = (debt, money) => {
    const { minimum, escrow, byMonth, rollsOver, changes } = debt.saved;
    const firstBill = laterFirstBill(debt);
    return [
        firstBill && [`No bill until ${formatDay(firstBill.due)}`, 'Interest builds up meanwhile.'],
        ...changes.map((change) => {
            const past = change.date <= debt.today;
            return [
                changeHeadline(change, past),
                `${past ? 'Since then' : 'Then'}: ${newTermsPhrase(change, money)}.`,
            ];
        }),
        minimum && [
            `Minimum: ${formatCount(minimum.percent)}%${minimum.plusInterest ? ' + interest' : ''}, at least ${money.due(minimum.floor)}`,
            isActive(debt) && holdingLine(debt, money),
        ],
        escrow > 0 && [
            `${money.due(escrow)} of escrow and fees`,
            'Part of each bill. It repays nothing.',
        ],
        byMonth && ['Charged by the month', 'Each bill bears one month’s interest.'],
        !rollsOver && ['No rollover', 'Its payment leaves your plan once it is paid off.'],
    ].filter(Boolean);
};

/** What sets this debt apart from a plain loan, if anything does. */
export const DebtTerms = ({ debt, money }) => {
    const terms = termsOf(debt, money);
    return (
        terms.length > 0 && (
            <Card>
                <Heading>Terms</Heading>
                {terms.map(([term, meaning]) => (
                    <View key={term} accessible testID="term">
                        <Strong>{term}</Strong>
                        {meaning && <Caption>{meaning}</Caption>}
                    </View>
                ))}
            </Card>
        )
    );
};
