import { useNavigation } from '@react-navigation/native';
import { Button } from '../controls/Button';
import { MessageCard } from './MessageCard';

export const NoOpenDebts = ({ allPaid }) => {
    const navigation = useNavigation();
    const add = () => navigation.navigate('DebtEditor');
    return allPaid ? (
        <MessageCard
            icon="trophy-outline"
            title="You are debt-free"
            message="Every debt is paid off."
        >
            <Button label="Add another debt" onPress={add} />
        </MessageCard>
    ) : (
        <MessageCard
            icon="podium-outline"
            title="No debts yet"
            message="Enter each debt once, and see the month in which you will be free of them all."
        >
            <Button kind="primary" icon="add" label="Add your first debt" onPress={add} />
        </MessageCard>
    );
};
