import { View } from 'react-native';
import { Caption } from '../../components/display/text';
import { ErrorLine } from '../../components/messages/ErrorLine';
import { asPlanned } from '../../engine';
import { hitchOf } from '../../forms/offer/schema';
import { useLive } from '../../hooks/useLive';
import { moneyFormatter } from '../../utils/money';
import { verdictOf } from './verdict';

const promptFor = ({ moves, texts }) => {
    if (moves.length === 0) return 'Pick the debts that the offer would pay off';
    const needed = texts.kind === 'loan' ? ['apr', 'months'] : ['introMonths', 'aprAfter'];
    if (needed.every((name) => texts[name].trim())) return 'One of the figures needs another look';
    return texts.kind === 'loan'
        ? 'Enter the offer’s APR and months'
        : 'Enter the offer’s months and the APR after them';
};

/** The total stands beside the instalment, as the saving is not made on the instalment alone. */
const monthlyLine = ({ columns, offer: { saved, debt }, context }, money) => {
    const total = `${money.due(columns.take.total)} a month in all`;
    if (saved.minimum) return `At ${total}`;
    // As its field has it, whether or not cents are hidden.
    const exact = moneyFormatter(context.data.settings);
    const planned = asPlanned(debt, saved.payment);
    const rounded = planned > saved.payment ? `, rounded up to ${money.due(planned)}` : '';
    return `Payment ${exact(saved.payment)}${rounded} · ${total}`;
};

/** Over the button, so that the instalment and the verdict stay in view above the keyboard. */
export const Summary = ({ reading, money }) => {
    const { columns, moves } = reading;
    const { first, text, tone } = columns
        ? verdictOf(columns, money)
        : { text: promptFor(reading) };
    const live = useLive(first ? `${first} ${text}` : text);
    const hitch = moves.length > 0 && hitchOf(reading);
    if (hitch) return <ErrorLine standing>{hitch}</ErrorLine>;
    return (
        <View testID="offer summary" {...live}>
            {first && (
                <Caption $tone="highlight" $centred>
                    {first}
                </Caption>
            )}
            <Caption $tone={tone} $centred>
                {text}
            </Caption>
            {columns && <Caption $centred>{monthlyLine(reading, money)}</Caption>}
        </View>
    );
};
