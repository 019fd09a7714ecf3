import { useState } from 'react';
import { placeToInstall } from '../../browser/eviction';
import { Button } from '../../components/controls/Button';
import { useGuardedLayer } from '../../components/controls/tapGuard';
import { Body } from '../../components/display/text';
import { Footer } from '../../components/frame/Footer';
import { Page, Screen } from '../../components/frame/Screen';
import { MessageCard } from '../../components/messages/MessageCard';
import { useSave } from '../../components/messages/useSave';
import { NO_BACKUP, NOT_ADVICE, STAYS_ON_DEVICE } from '../../constants/statements';
import { settingsChanged } from '../../store/actions';
import { InstallGuide } from '../install/InstallGuide';

const InstallFirst = ({ place, onSkip }) => {
    useGuardedLayer();
    return (
        <>
            <Page>
                <InstallGuide place={place} />
                <Body $tone="muted">
                    Do this before you enter your debts, as they may not carry over from this tab.
                </Body>
            </Page>
            <Footer>
                <Button kind="quiet" label="Try it in this tab first" onPress={onSkip} />
            </Footer>
        </>
    );
};

const Statements = () => {
    const save = useSave();
    return (
        <>
            <Page>
                <MessageCard
                    icon="podium-outline"
                    title="Plan your way out of debt"
                    message={NOT_ADVICE}
                />
                <MessageCard
                    icon="lock-closed-outline"
                    title="On this device alone, with no backup"
                    message={`${STAYS_ON_DEVICE}\n\n${NO_BACKUP}`}
                />
            </Page>
            <Footer>
                <Button
                    kind="primary"
                    label="Got it"
                    onPress={() => save(settingsChanged({ disclaimerAccepted: true }))}
                />
            </Footer>
        </>
    );
};

const WelcomeScreen = () => {
    const [place, setPlace] = useState(placeToInstall);
    return (
        <Screen title="Debt Ladder">
            {place ? <InstallFirst place={place} onSkip={() => setPlace(null)} /> : <Statements />}
        </Screen>
    );
};

export default WelcomeScreen;
