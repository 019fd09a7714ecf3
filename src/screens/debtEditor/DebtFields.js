import { useCallback } from 'react';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { DateField } from '../../forms/DateField';
import { Fill, Lines, Row, Spread, Stack } from '../../components/layout';
import { Caption } from '../../components/text';
import { TextField } from '../../forms/TextField';
import { DEBT_TYPES } from '../../constants/catalog';
import { useTextRoom } from '../../hooks/useTextRoom';
import { computedPayment } from './draft';

const TYPE_CHIPS = [...DEBT_TYPES.values()].map(({ type, label, icon }) => ({
    value: type,
    label,
    icon,
}));

const TWO_ABREAST = { flexBasis: '40%', minWidth: 128, justifyContent: 'flex-start' };

const Pair = ({ children }) =>
    useTextRoom().cramped ? (
        <Stack>{children}</Stack>
    ) : (
        <Row style={{ alignItems: 'flex-start' }}>
            <Fill>{children[0]}</Fill>
            <Fill>{children[1]}</Fill>
        </Row>
    );

export const DebtFields = ({ form, figures, today, money, preview }) => {
    const { field, values, onChange } = form;
    const { typed } = values;
    const chooseType = useCallback((type) => onChange(type, 'type'), [onChange]);
    const computed = computedPayment(figures);
    const typical = 'Typical. Use your own.';
    return (
        <>
            <TextField label="Name" placeholder="Such as Visa or Car" {...field('name')} />
            <Lines>
                <Caption aria-hidden>Type</Caption>
                <Chips
                    label="Type"

                    options={TYPE_CHIPS}
                    chipStyle={TWO_ABREAST}
                    value={values.type}
                    onChange={chooseType}
                />
            </Lines>
            <Pair>
                <TextField
                    label="Original balance"
                    inputMode="decimal"
                    {...field('originalBalance')}
                />
                <TextField
                    label="Current balance"
                    inputMode="decimal"
                    replaces={!typed.currentBalance}
                    {...field('currentBalance')}
                />
            </Pair>
            {figures.balanceEntry && (
                <DateField
                    label="Balance as of"
                    hint="Interest on your next payment counts from this day."
                    latest={today}
                    {...field('balanceAsOf')}
                />
            )}
            <Pair>
                <TextField
                    label="APR"
                    inputMode="decimal"
                    hint={typed.apr ? 'Percent a year' : typical}
                    replaces={!typed.apr}
                    {...field('apr')}
                />
                <TextField
                    label="Months left"
                    inputMode="numeric"
                    hint={typed.term ? 'Payments to go' : typical}
                    replaces={!typed.term}
                    {...field('term')}
                />
            </Pair>
            <Lines>
                <TextField
                    label="Payment"
                    inputMode="decimal"
                    hint={
                        values.type === 'mortgage'
                            ? 'Each month. Leave out escrow, tax and insurance.'
                            : 'Each month. Type your own if it differs.'
                    }
                    replaces={!typed.payment}
                    {...field('payment')}
                />
                {computed && (typed.payment || computed !== figures.payment) && (
                    <Spread>
                        <Caption>{`Computed: ${money(computed)}`}</Caption>
                        <Button label="Use computed" onPress={() => onChange(true, 'recompute')} />
                    </Spread>
                )}
            </Lines>
            {preview}
            <TextField
                label="Due day"
                inputMode="numeric"
                hint="The day of the month, 1 to 28"
                replaces
                {...field('dueDay')}
            />
            <DateField
                label="Start date"
                hint="When you took on the original balance"
                latest={today}
                {...field('startDate')}
            />
        </>
    );
};
