import { MessageCard } from '../../components/messages/MessageCard';
import { Page, Screen } from '../../components/frame/Screen';
import { NO_BACKUP, NOT_ADVICE, STAYS_ON_DEVICE } from '../../constants/statements';

const AboutScreen = () => (
    <Screen title="About" back>
        <Page>
            <MessageCard icon="calculator-outline" title="A planning tool" message={NOT_ADVICE} />
            <MessageCard icon="lock-closed-outline" title="Private" message={STAYS_ON_DEVICE} />
            <MessageCard icon="cloud-offline-outline" title="No backup" message={NO_BACKUP} />
        </Page>
    </Screen>
);

export default AboutScreen;
