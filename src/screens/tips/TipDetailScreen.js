import { Card } from '../../components/frame/layout';
import { Page, Screen } from '../../components/frame/Screen';
import { Body, Eyebrow, Heading } from '../../components/display/text';
import tips from '../../constants/tips.json';

const TipDetailScreen = ({ route }) => {
    const { topic, title, body } = tips.find(({ id }) => id === route.params.tipId);
    return (
        <Screen title="Tip" back>
            <Page>
                <Card>
                    <Eyebrow>{topic}</Eyebrow>
                    <Heading>{title}</Heading>
                    <Body>{body}</Body>
                </Card>
            </Page>
        </Screen>
    );
};

export default TipDetailScreen;
