import { Button } from '../../components/controls/Button';
import { earlierBalanceDay } from '../../forms/debt/balanceFields';
import { AmountField } from '../../forms/fields/AmountField';
import { BalanceDateField } from '../../forms/fields/BalanceDateField';
import { BalanceQuestions } from '../../forms/fields/BalanceQuestions';
import { formatDay } from '../../utils/dates';

export const OriginalBalanceField = ({ form: { field, reading } }) => (
    <AmountField
        label="Original balance"
        replaces={reading.original.follows}
        {...field('originalBalance')}
    />
);

export const CurrentBalanceField = ({ form: { field, reading }, ...props }) => (
    <AmountField
        label="Current balance"
        {...props}
        replaces={reading.typed.currentBalance === undefined}
        {...field('currentBalance')}
    />
);

/** For a loan, which shows "Balance as of" itself where its two balances differ. */
export const earlierBalanceHint = (reading) => {
    const day = !reading.balance.entry && earlierBalanceDay(reading);
    return day ? `As of ${formatDay(day)}` : undefined;
};

/** A card's balance is read off a statement or off an app, so a new one says which day it is from. */
export const CardBalanceField = ({ form }) => {
    const { reading, onChange } = form;
    if (reading.context.debt) return <CurrentBalanceField form={form} />;
    const day = earlierBalanceDay(reading);
    const button = (day || reading.typed.balanceIsToday) && (
        <Button
            label={day ? 'It’s today’s' : 'It’s from earlier'}
            onPress={() => onChange(Boolean(day), 'balanceIsToday')}
        />
    );
    const hint = `As of ${day ? formatDay(day) : 'today'}`;
    return <CurrentBalanceField form={form} hint={hint} below={button} />;
};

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
