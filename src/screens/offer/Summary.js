import { View } from 'react-native';
import { Caption } from '../../components/display/text';
import { ErrorLine } from '../../components/messages/ErrorLine';
import { hitchOf } from '../../forms/offer/schema';
import { useLive } from '../../hooks/useLive';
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
const monthlyLine = ({ columns, offer: { saved } }, money) => {
    const total = `${money.due(columns.take.total)} a month in all`;
    return saved.minimum ? `At ${total}` : `Payment ${money.due(saved.payment)} · ${total}`;
};

/** Over the button, so that the instalment and the verdict stay in view above the keyboard. */
export const Summary = ({ reading, money }) => {
    const { columns, moves } = reading;
    const { text, tone } = columns ? verdictOf(columns, money) : { text: promptFor(reading) };
    const live = useLive(text);
    const hitch = moves.length > 0 && hitchOf(reading);
    if (hitch) return <ErrorLine standing>{hitch}</ErrorLine>;
    return (
        <View testID="offer summary" {...live}>
            <Caption $tone={tone} $centred>
                {text}
            </Caption>
            {columns && <Caption $centred>{monthlyLine(reading, money)}</Caption>}
        </View>
    );
};
