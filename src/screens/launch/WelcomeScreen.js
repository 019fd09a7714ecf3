import { Button } from '../../components/controls/Button';
import { Footer } from '../../components/frame/Footer';
import { MessageCard } from '../../components/messages/MessageCard';
import { Page, Screen } from '../../components/frame/Screen';
import { NOT_ADVICE, STAYS_ON_DEVICE } from '../../constants/statements';
import { useSave } from '../../components/messages/useSave';
import { settingsChanged } from '../../store/changes';

const WelcomeScreen = () => {
    const save = useSave();
    return (
        <Screen title="Debt Ladder">
            <Page>
                <MessageCard
                    icon="podium-outline"
                    title="Plan your way out of debt"
                    message={NOT_ADVICE}
                />
                <MessageCard
                    icon="lock-closed-outline"
                    title="Yours alone"
                    message={STAYS_ON_DEVICE}
                />
            </Page>
            <Footer>
                <Button
                    kind="primary"
                    label="Got it"
                    onPress={() => save(settingsChanged({ disclaimerAccepted: true }))}
                />
            </Footer>
        </Screen>
    );
};

export default WelcomeScreen;
