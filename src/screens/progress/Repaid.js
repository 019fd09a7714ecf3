import { View } from 'react-native';
import { Caption, Strong } from '../../components/display/text';
import { repaidLine } from './accountLines';

/** The figure on the Ladder that opens this screen, and how it follows. */
export const Repaid = ({ repaid, money }) => (
    <View accessible testID="repaid in all">
        <Strong>{`${money(repaid.amount)} repaid in all`}</Strong>
        <Caption>{repaidLine(repaid, money)}</Caption>
    </View>
);
