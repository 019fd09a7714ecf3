import { Notice } from '../components/Notice';
import { Page, Screen } from '../components/Screen';
import { NO_BACKUP, NOT_ADVICE, STAYS_ON_DEVICE } from '../constants/statements';

const AboutScreen = () => (
    <Screen title="About" back>
        <Page>
            <Notice icon="calculator-outline" title="A planning tool" message={NOT_ADVICE} />
            <Notice icon="lock-closed-outline" title="Private" message={STAYS_ON_DEVICE} />
            <Notice icon="cloud-offline-outline" title="No backup" message={NO_BACKUP} />
        </Page>
    </Screen>
);

export default AboutScreen;
