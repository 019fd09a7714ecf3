import { View } from 'react-native';
import { OutOfDate } from '../../../components/OutOfDate';
import { Caption, Heading } from '../../../components/text';

export const TableTitle = ({ trail: { view, hasEscrow, outOfDate } }) => (
    <View testID="table title">
        <Heading>Month by month</Heading>
        <Caption>
            {`${view.label}${hasEscrow ? ', leaving out escrow' : ''}. Tap a month to see what each debt gets.`}
        </Caption>
        {outOfDate && <OutOfDate />}
    </View>
);
