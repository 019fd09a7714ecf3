import { Button } from '../../components/controls/Button';
import { AmountField } from '../../forms/fields/AmountField';
import { BalanceDateField } from '../../forms/fields/BalanceDateField';
import { BalanceQuestions } from '../../forms/fields/BalanceQuestions';

export const OriginalBalanceField = ({ form: { field, reading } }) => (
    <AmountField
        label="Original balance"
        replaces={reading.original.follows}
        {...field('originalBalance')}
    />
);

export const CurrentBalanceField = ({ form: { field, reading }, hint }) => (
    <AmountField
        label="Current balance"
        hint={hint}
        replaces={reading.typed.currentBalance === undefined}
        {...field('currentBalance')}
    />
);

/** The way on for a new debt that is above what was borrowed, once its error shows. */
export const GrownBalance = ({ form: { field, reading, onChange } }) =>
    reading.balance.aboveOriginal &&
    !reading.context.debt &&
    Boolean(field('currentBalance').error) && (
        <Button
            label="It has grown: start from the current balance"
            onPress={() => onChange(true, 'startFromCurrent')}
        />
    );

/** The date of a current balance that is not the original's or the ledger's, and its questions. */
export const BalanceDetails = ({ form, money }) => {
    const { balance, context } = form.reading;
    if (!balance.entry || balance.whenBalanceWas) return null;
    return (
        <>
            <BalanceDateField latest={context.today} {...form.field('balanceAsOf')} />
            <BalanceQuestions form={form} money={money} />
        </>
    );
};
