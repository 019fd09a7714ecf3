import { IconButton } from '../../components/controls/Button';
import { Card, Fill, Row } from '../../components/frame/layout';
import { Caption, Strong } from '../../components/display/text';
import { AmountField } from '../../forms/fields/AmountField';
import { DateField } from '../../forms/fields/DateField';
import { keyOf } from '../../forms/debt/changeRows';
import { Pair } from '../../forms/fields/Pair';
import { SwitchField } from '../../forms/fields/SwitchField';
import { TextField } from '../../forms/fields/TextField';
import { changeHeadline, newTermsPhrase } from '../../utils/termsWording';
import { leadsWith } from './usualTerms';

const WORDS = {
    offer: { title: 'Offer', date: 'Offer ends', hint: 'Until then, the APR above applies.' },
    fixedRate: {
        title: 'Fixed rate',
        date: 'Fixed rate ends',
        hint: 'Until then, the APR above applies.',
    },
    interestOnly: {
        title: 'Interest only',
        date: 'Interest only until',
        hint: 'Until then, the payment above covers the interest alone.',
    },
    change: {
        title: 'Change of terms',
        date: 'Changes on',
        hint: 'The first day of the new terms',
    },
};

const Titled = ({ name, onRemove, children }) => (
    <Row>
        <Fill>{children}</Fill>
        <IconButton icon="close" label={`Remove ${name}`} onPress={onRemove} />
    </Row>
);

/** A change that has taken effect. It can only be removed: the fields above hold today's terms. */
export const PastChange = ({ change, onChange, money }) => (
    <Titled
        name={changeHeadline(change, true)}
        onRemove={() => onChange(keyOf(change), 'removeChange')}
    >
        <Strong>{changeHeadline(change, true)}</Strong>
        <Caption>{newTermsPhrase(change, money)}</Caption>
    </Titled>
);

const builtUpHint = ({ estimate, change }, money) => {
    if (estimate > 0) {
        return `Left empty, it is an estimate: about ${money(estimate)}. Your statement has the exact figure.`;
    }
    return change?.builtUpEstimated
        ? 'An estimate. Your statement has the exact figure.'
        : 'So far. Your statement may call it deferred interest charges.';
};

export const ChangeCard = ({ row, form, money }) => {
    const { key, kind, texts, change } = row;
    const { field, onChange, reading } = form;
    const { title, date, hint } = WORDS[kind];
    const proposed = texts.payment !== '' && !change?.paymentIsManual;
    return (
        <Card>
            <Titled name={title.toLowerCase()} onRemove={() => onChange(key, 'removeChange')}>
                <Strong>{title}</Strong>
            </Titled>
            <DateField label={date} hint={hint} {...field(`${key}Date`)} />
            <Pair>
                {kind !== 'interestOnly' && (
                    <TextField
                        label="APR after"
                        inputMode="decimal"
                        unit="%"
                        placeholder={kind === 'change' ? 'Same' : undefined}
                        {...field(`${key}Apr`)}
                    />
                )}
                {!reading.debt.saved.minimum && (
                    <AmountField
                        label="Payment after"
                        placeholder="Same"
                        hint={proposed ? 'Clears it on time' : undefined}
                        replaces={proposed}
                        {...field(`${key}Payment`)}
                    />
                )}
            </Pair>
            {((kind === 'change' && leadsWith(reading, 'spending')) || texts.spending !== '') && (
                <AmountField
                    label="New charges after"
                    placeholder="Same"
                    {...field(`${key}Spending`)}
                />
            )}
            {kind === 'offer' && (
                <SwitchField
                    label="Deferred interest"
                    hint="“No interest if paid in full”: any balance left is charged for the whole time."
                    {...field(`${key}Defers`)}
                />
            )}
            {texts.defers && (
                <AmountField
                    label="Interest built up"
                    placeholder={row.estimate > 0 ? 'Estimated' : '0'}
                    hint={builtUpHint(row, money)}
                    {...field(`${key}BuiltUp`)}
                />
            )}
            {row.estimate !== undefined && (
                <DateField
                    label="Offer began"
                    hint="If you don’t have that figure, this date gives an estimate."
                    latest={reading.context.today}
                    {...field(`${key}Began`)}
                />
            )}
        </Card>
    );
};
