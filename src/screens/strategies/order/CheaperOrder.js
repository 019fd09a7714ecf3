import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Caption, Eyebrow, Strong } from '../../../components/display/text';
import { Card, Fill, Wrap } from '../../../components/frame/layout';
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
                <Card testID="cheapest order" style={{ padding: 12, marginVertical: space.xs }}>
                    <Wrap>
                        <Fill accessible style={{ minWidth: '60%' }}>
                            <Eyebrow>Cheapest order found</Eyebrow>
                            <Strong $tone="gain">{words.saving}</Strong>
                            <Caption>{words.why}</Caption>
                        </Fill>
                        <Button
                            kind="primary"
                            label="Apply"
                            name="Apply the cheapest order"
                            onPress={() => onApply(cheaper.ordering)}
                        />
                    </Wrap>
                </Card>
            )}
        </View>
    );
};
