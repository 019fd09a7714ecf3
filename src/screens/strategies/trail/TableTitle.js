import { View } from 'react-native';
import { Caption, Heading } from '../../../components/display/text';
import { OutOfDate } from '../../../components/messages/OutOfDate';

const scopeOf = ({ view, leftOut }) =>
    view.value === null && leftOut.length > 0 ? 'The debts in the plan' : view.label;

export const TableTitle = ({ trail }) => (
    <View testID="table title">
        <Heading>Month by month</Heading>
        <Caption>
            {`${scopeOf(trail)}${trail.hasEscrow ? ', leaving out escrow' : ''}. Tap a month to see what each debt gets.`}
        </Caption>
        {trail.outOfDate && <OutOfDate />}
    </View>
);
