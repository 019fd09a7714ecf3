import { placeToInstall } from '../../browser/eviction';
import { Body, Heading } from '../../components/display/text';
import { Card } from '../../components/frame/layout';
import { Page, Screen } from '../../components/frame/Screen';
import { InstallGuide } from './InstallGuide';

const InstallScreen = () => (
    <Screen title="Keep your data" back>
        <Page>
            <InstallGuide place={placeToInstall()} />
            <Card>
                <Heading>Already entered debts here?</Heading>
                <Body $tone="muted">
                    The added app keeps its own data, so expect it to start empty. Enter your debts
                    there with this tab to copy from. Until then, visit this page every few days.
                </Body>
                <Body $tone="muted">
                    This tab can’t tell when you have added the app, so its reminder stays.
                </Body>
            </Card>
        </Page>
    </Screen>
);

export default InstallScreen;
