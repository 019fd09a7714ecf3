import { Body, Heading, Strong } from '../../components/display/text';
import { Card, Row } from '../../components/frame/layout';

const GUIDES = {
    'Home Screen': {
        steps: [
            'Tap Share, in the browser’s toolbar or menu.',
            'Choose Add to Home Screen, then Add.',
            'From then on, open Debt Ladder by its new icon.',
        ],
        otherwise: 'No such choice? Open this page in Safari.',
    },
    Dock: {
        steps: [
            'Open Safari’s File menu.',
            'Choose Add to Dock, then Add.',
            'From then on, open Debt Ladder by its new icon.',
        ],
        otherwise: 'No such choice? Use Chrome or Firefox instead.',
    },
};

/** Why and how to install the web app. `place` is from `placeToInstall`. */
export const InstallGuide = ({ place }) => (
    <Card>
        <Heading>{`Add it to your ${place}`}</Heading>
        <Body $tone="muted">
            {`This browser erases a site’s data after seven days without a visit. An app added to your ${place} keeps it.`}
        </Body>
        {GUIDES[place].steps.map((step, index) => (
            <Row key={step} style={{ alignItems: 'flex-start' }}>
                <Strong $tone="accent" style={{ flexShrink: 0, minWidth: 12 }}>
                    {index + 1}
                </Strong>
                <Body>{step}</Body>
            </Row>
        ))}
        <Body $tone="muted">{GUIDES[place].otherwise}</Body>
    </Card>
);
