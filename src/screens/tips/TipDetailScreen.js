import { Card } from '../../components/layout';
import { Page, Screen } from '../../components/Screen';
import { Body, Eyebrow, Heading } from '../../components/text';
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
