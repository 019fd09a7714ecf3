import { View } from 'react-native';
import { Caption, Heading, Strong } from '../../components/display/text';
import { Stack } from '../../components/frame/layout';
import { isActive, termsToday } from '../../engine';
import { chargesStopped } from '../../forms/whatIf/actions';
import { usePlanPreview } from '../../hooks/usePreview';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectProjection } from '../../store/selectors';
import { termLines } from './termLines';

/** What sets this debt apart from a plain loan, if anything does. */
export const DebtTerms = ({ debt, money }) => {
    const isInUse = isActive(debt) && termsToday(debt).spending > 0;
    const stopped = usePlanPreview(isInUse ? chargesStopped(debt) : null);
    const terms = termLines(debt, useVisibleSelector(selectProjection), stopped, money);
    return (
        terms.length > 0 && (
            <Stack>
                <Heading>Terms</Heading>
                {terms.map(([term, meaning]) => (
                    <View key={term} accessible testID="term">
                        <Strong>{term}</Strong>
                        {meaning && <Caption>{meaning}</Caption>}
                    </View>
                ))}
            </Stack>
        )
    );
};
