import { AmountField } from '../../forms/fields/AmountField';
import { BalanceDateField } from '../../forms/fields/BalanceDateField';
import { Pair } from '../../forms/fields/Pair';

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
            <BalanceDateField latest={reading.context.today} {...field('balanceAsOf')} />
        )}
    </>
);
