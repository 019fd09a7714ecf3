import { AmountField } from '../../forms/AmountField';
import { DateField } from '../../forms/DateField';
import { Pair } from '../../forms/Pair';

export const BalanceFields = ({ form: { field, reading } }) => (
    <>
        <Pair wide>
            <AmountField label="Original balance" {...field('originalBalance')} />
            <AmountField
                label="Current balance"
                replaces={reading.typed.currentBalance === undefined}
                {...field('currentBalance')}
            />
        </Pair>
        {reading.balance.entry && !reading.balance.whenBalanceWas && (
            <BalanceDate field={field} today={reading.context.today} />
        )}
    </>
);

export const BalanceDate = ({ field, today }) => (
    <DateField
        label="Balance as of"
        hint="It includes every payment up to this day."
        latest={today}
        {...field('balanceAsOf')}
    />
);
