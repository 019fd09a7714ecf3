import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { LinkRow } from '../../components/controls/LinkRow';
import { Eyebrow } from '../../components/display/text';
import tips from '../../constants/tips.json';

const TIP_IDS = {
    loan: ['consolidation', 'restarting-the-clock'],
    transfer: ['balance-transfer', 'after-consolidating'],
};

export const OfferTips = ({ kind }) => {
    const navigation = useNavigation();
    return (
        <View>
            <Eyebrow>Before you sign</Eyebrow>
            {TIP_IDS[kind].map((tipId) => (
                <LinkRow
                    key={tipId}
                    label={tips.find(({ id }) => id === tipId).title}

                    onPress={() => navigation.navigate('TipDetail', { tipId })}
                />
            ))}
        </View>
    );
};
