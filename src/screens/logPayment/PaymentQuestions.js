import { SwitchRow } from '../../components/controls/SwitchRow';
import { monthKey } from '../../engine';
import { ChoiceField } from '../../forms/fields/ChoiceField';
import { EXTRA } from '../../forms/payment/fields';
import { formatDay, formatDayOfYear, monthName } from '../../utils/dates';
import { formatNearDay, needsYear } from '../../utils/nearDay';
import { counted, inSentence } from '../../utils/wording';

const IN_BALANCE = [
    { value: true, label: 'Yes, it is included' },
    { value: false, label: 'No, take it off' },
];

const IS_AUTOMATIC = [
    {
        value: true,
        label: 'Yes, the same one',
        hint: 'That entry is corrected, and none is added.',
    },
    { value: false, label: 'No, another payment' },
];

const LENDERS_PAYOFF = {
    label: 'This is my lender’s payoff',
    hint: 'It clears the debt. The difference counts as interest.',
};

const IS_PAYOFF = [
    { value: true, ...LENDERS_PAYOFF },
    { value: false, label: 'No, part of it is escrow' },
];

const billOptions = (bills, today) => {
    const format = bills.some(({ due }) => needsYear(due, today)) ? formatDay : formatDayOfYear;
    return [
        ...bills.map(({ month, due }) => ({
            value: monthKey(month),
            label: `${format(due)} bill`,
        })),
        { value: EXTRA, label: 'Extra' },
    ];
};

const othersLabel = (bills, today) =>
    `It also pays ${bills.length === 1 ? `the ${formatNearDay(bills[0].due, today)} bill` : counted(bills.length, 'other open bill')}`;

const oneOffLabel = ({ oneOff: { name }, month }) =>
    `This is ${monthName(month)}’s ${name ? inSentence(name) : 'one-off'}, sent early`;

/** What a payment counts toward, and each question that its amount or date raises. */
export const PaymentQuestions = ({ form: { field, onChange, reading }, money }) => {
    const { sameDayBalance, automatic, asksPayoff, otherBills, oneOff, texts } = reading;
    const { today } = reading.context.debt;
    const toggle = (name) => ({ value: texts[name], onChange: (value) => onChange(value, name) });
    return (
        <>
            {sameDayBalance && (
                <ChoiceField
                    label={`Is it in that day’s balance of ${money(sameDayBalance.setBalance)}?`}
                    options={IN_BALANCE}
                    {...field('inBalance')}
                />
            )}
            {automatic && (
                <ChoiceField
                    label={`Is this the ${money(automatic.amount)} that autopay logged on ${formatNearDay(automatic.date, today)}?`}
                    options={IS_AUTOMATIC}
                    {...field('isAutomatic')}
                />
            )}
            {asksPayoff && (
                <ChoiceField
                    label="Does this pay it off?"
                    options={IS_PAYOFF}
                    {...field('isPayoff')}
                />
            )}
            {reading.mayBePayoff && !asksPayoff && (
                <SwitchRow {...LENDERS_PAYOFF} {...toggle('isPayoff')} />
            )}
            {oneOff && (
                <SwitchRow
                    label={oneOffLabel(oneOff)}
                    hint={`Your plan then stops asking for that ${money(oneOff.oneOff.amount)}.`}
                    {...toggle('isOneOff')}
                />
            )}
            <ChoiceField
                label="Counts toward"
                options={billOptions(reading.bills, today)}
                {...field('bill')}
            />
            {otherBills.length > 0 && (
                <SwitchRow
                    label={othersLabel(otherBills, today)}
                    hint="Otherwise what is above this bill counts as extra."
                    {...toggle('coversOthers')}
                />
            )}
        </>
    );
};
