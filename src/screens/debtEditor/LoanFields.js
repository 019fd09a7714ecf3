import { DEBT_TYPES } from '../../constants/catalog';
import { isActive } from '../../engine';
import { BalanceDateField } from '../../forms/fields/BalanceDateField';
import { ChoiceField } from '../../forms/fields/ChoiceField';
import { DateField } from '../../forms/fields/DateField';
import { Pair } from '../../forms/fields/Pair';
import { TextField } from '../../forms/fields/TextField';
import { formatDay } from '../../utils/dates';
import { counted } from '../../utils/wording';
import { PaymentField, PaymentNotes } from './PaymentField';

const TYPICAL = 'Typical. Use your own.';

const RATE_WAS = [
    { value: 'changed', label: 'Changed on a date', hint: 'Payments before it stay as they are.' },
    {
        value: 'wrong',
        label: 'Wrong from the start',
        hint: 'Every logged payment is split again at the new rate.',
    },
];

const termHint = ({ typed, texts, context }) => {
    if (DEBT_TYPES.get(texts.type).isCard) return 'Your goal. It sets the payment.';
    return typed.term === undefined && !context.debt ? TYPICAL : 'Payments to go';
};

const nextPaymentHint = ({ texts, context, schedule, debt }) => {
    if (texts.nextPayment < context.today) return 'Already due. Log it if you paid it.';
    const idle = schedule.nextMonth - Math.max(schedule.earliest, debt.ledger.firstMonth);
    return idle > 0 ? `${counted(idle, 'month')} of interest first` : undefined;
};

/** The rate, term, payment and dates that every debt has. */
export const LoanFields = ({ form, money }) => {
    const { field, reading } = form;
    const { typed, context, debt, rate, balance } = reading;
    const { today } = context;
    const typicalRate = typed.apr === undefined && !context.debt;
    return (
        <>
            <Pair>
                <TextField
                    label="APR"
                    inputMode="decimal"
                    unit="%"
                    hint={typicalRate ? TYPICAL : 'A year'}
                    replaces={typicalRate}
                    {...field('apr')}
                />
                {!debt.saved.minimum && (
                    <TextField
                        label="Months left"
                        inputMode="numeric"
                        hint={termHint(reading)}
                        replaces={typed.term === undefined && !context.debt}
                        {...field('term')}
                    />
                )}
            </Pair>
            {rate.asksWhen && (
                <ChoiceField label="The rate" options={RATE_WAS} {...field('rateWas')} />
            )}
            {rate.dated && (
                <DateField label="Rate changed on" latest={today} {...field('rateDate')} />
            )}
            <Pair wide>
                <PaymentField form={form} money={money} />
                {isActive(debt) && (
                    <DateField
                        label="Next payment"
                        hint={nextPaymentHint(reading)}
                        {...field('nextPayment')}
                    />
                )}
            </Pair>
            <PaymentNotes form={form} money={money} />
            <Pair wide>
                <TextField label="Due day" inputMode="numeric" replaces {...field('dueDay')} />
                <DateField label="Start date" latest={today} {...field('startDate')} />
            </Pair>
            {balance.whenBalanceWas && (
                <ChoiceField
                    label="Is this balance from then, or from today?"
                    options={[
                        {
                            value: 'then',
                            label: `Balance on ${formatDay(debt.saved.startDate)}`,
                            hint: 'Every bill since then is open until you log it.',
                        },
                        { value: 'today', label: 'Balance today' },
                    ]}
                    {...field('balanceWas')}
                />
            )}
            {balance.whenBalanceWas && balance.entry && (
                <BalanceDateField latest={today} {...field('balanceAsOf')} />
            )}
        </>
    );
};
