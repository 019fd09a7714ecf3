import { Button } from '../components/Button';
import { Footer } from '../components/Footer';
import { Notice } from '../components/Notice';
import { Page, Screen } from '../components/Screen';
import { NOT_ADVICE, STAYS_ON_DEVICE } from '../constants/statements';
import { useSave } from '../hooks/useSave';
import { settingsChanged } from '../store/changes';

const WelcomeScreen = () => {
    const save = useSave();
    return (
        <Screen title="Debt Ladder">
            <Page>
                <Notice
                    icon="podium-outline"
                    title="Plan your way out of debt"
                    message={NOT_ADVICE}
                />
                <Notice icon="lock-closed-outline" title="Yours alone" message={STAYS_ON_DEVICE} />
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
