import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Caption, Eyebrow, Strong } from '../../../components/display/text';
import { Card, Lines } from '../../../components/frame/layout';
import { space } from '../../../constants/theme';
import { useLive } from '../../../hooks/useLive';
import { cheaperWording } from './orderWording';
import { useCheaperOrder } from './useCheaperOrder';

export const CheaperOrder = ({ outlook, money, onApply }) => {
    const cheaper = useCheaperOrder(outlook);
    const words = cheaper && cheaperWording(cheaper, money);
    return (
        <View {...useLive(words ? `${words.saving}. ${words.why}` : '')}>
            {words && (
                <Card testID="cheapest order" style={{ marginVertical: space.md }}>
                    <Lines accessible>
                        <Eyebrow>Cheapest order found</Eyebrow>
                        <Strong $tone="gain">{words.saving}</Strong>
                        <Caption>{words.why}</Caption>
                    </Lines>
                    <Button
                        kind="primary"
                        label="Apply"
                        name="Apply the cheapest order"
                        onPress={() => onApply(cheaper.ordering)}
                    />
                </Card>
            )}
        </View>
    );
};
