import { Button } from '../../../components/controls/Button';
import { Caption, Strong } from '../../../components/display/text';
import { Card, Lines } from '../../../components/frame/layout';
import { useSave } from '../../../components/messages/useSave';
import { comingMonthOf, oneOffSentEarly } from '../../../engine';
import { oneOffMarkedSent } from '../../../forms/plan/oneOff';
import { inSentence } from '../../../utils/wording';
import { storedMonthName } from './itemWording';

/** Offers to mark a later one-off as sent, once this month's payments seem to hold it. */
export const SentEarly = ({ household, plan, money }) => {
    const save = useSave();
    const oneOff = oneOffSentEarly(household, plan);
    if (!oneOff) return null;
    const name = oneOff.name ? inSentence(oneOff.name) : 'one-off';
    const month = storedMonthName(comingMonthOf(oneOff, household));
    return (
        <Card testID="sent early">
            <Lines accessible>
                <Strong>{`Did you send your ${money.due(oneOff.amount)} ${name} early?`}</Strong>
                <Caption>{`You paid more than planned this month. If not marked, ${month} asks for it again.`}</Caption>
            </Lines>
            <Button
                label="Mark as sent"
                onPress={() => save(oneOffMarkedSent(household, oneOff))}
            />
        </Card>
    );
};
