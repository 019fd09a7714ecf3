import { isActive } from '../../engine';
import { BalanceDateField } from '../../forms/fields/BalanceDateField';
import { ChoiceField } from '../../forms/fields/ChoiceField';
import { DateField } from '../../forms/fields/DateField';
import { Pair } from '../../forms/fields/Pair';
import { TextField } from '../../forms/fields/TextField';
import { formatDay } from '../../utils/dates';
import { counted } from '../../utils/wording';

const nextPaymentHint = ({ texts, context, schedule, debt }) => {
    if (texts.nextPayment < context.today) return 'Already due. Log it if you paid it.';
    const idle = schedule.nextMonth - Math.max(schedule.earliest, debt.ledger.firstMonth);
    return idle > 0 && !debt.ledger.hasFlatFee
        ? `${counted(idle, 'month')} of interest first`
        : undefined;
};

export const NextPaymentField = ({ form: { field, reading }, hint }) =>
    isActive(reading.debt) && (
        <DateField
            label="Next payment"
            hint={nextPaymentHint(reading) ?? hint}
            {...field('nextPayment')}
        />
    );

/** The two dates that follow the next payment until they are typed. */
export const OtherDates = ({ form: { field, reading } }) => {
    const { context, debt, balance } = reading;
    return (
        <>
            <Pair wide>
                <TextField label="Due day" inputMode="numeric" replaces {...field('dueDay')} />
                <DateField label="Start date" latest={context.today} {...field('startDate')} />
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
                <BalanceDateField latest={context.today} {...field('balanceAsOf')} />
            )}
        </>
    );
};
