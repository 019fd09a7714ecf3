import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/controls/Button';
import { useGuardedLayer } from '../../components/controls/tapGuard';
import { Footer } from '../../components/frame/Footer';
import { Page } from '../../components/frame/Screen';
import { MessageCard } from '../../components/messages/MessageCard';
import { useSave } from '../../components/messages/useSave';
import { offerPutBack, sourcesOf } from '../../forms/offer/putBack';
import { selectExactMoney, selectPlan } from '../../store/selectors';
import { namesOf } from '../../utils/debtNames';

/** An offer that has just been taken, with Undo. */
export const Recorded = ({ debt, debts }) => {
    useGuardedLayer();
    const navigation = useNavigation();
    const save = useSave();
    const plan = useSelector(selectPlan);
    const money = useSelector(selectExactMoney);
    const moved = money(debt.saved.fromOffer.moved);
    return (
        <>
            <Page>
                <MessageCard
                    icon="checkmark-circle-outline"
                    title="Offer recorded"
                    message={`${moved} has moved from ${namesOf(sourcesOf(debt, debts))} to ${namesOf([debt])}. Edit it if your lender’s dates differ. Deleting it later can put the balances back.`}
                >
                    <Button
                        icon="arrow-undo-outline"
                        label="Undo"
                        onPress={() => save(offerPutBack(debt, debts, plan))}
                    />
                </MessageCard>
            </Page>
            <Footer>
                <Button
                    kind="primary"
                    label="Done"
                    onPress={() => navigation.popTo('Tabs', { screen: 'Ladder' })}
                />
            </Footer>
        </>
    );
};
