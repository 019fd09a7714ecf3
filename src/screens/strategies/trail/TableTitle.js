import { View } from 'react-native';
import { OutOfDate } from '../../../components/messages/OutOfDate';
import { Caption, Heading } from '../../../components/display/text';

export const TableTitle = ({ trail: { view, hasEscrow, outOfDate } }) => (
    <View testID="table title">
        <Heading>Month by month</Heading>
        <Caption>
            {`${view.label}${hasEscrow ? ', leaving out escrow' : ''}. Tap a month to see what each debt gets.`}
        </Caption>
        {outOfDate && <OutOfDate />}
    </View>
);
