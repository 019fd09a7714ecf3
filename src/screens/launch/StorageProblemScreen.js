import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/controls/Button';
import { EraseButton } from '../../components/controls/EraseButton';
import { Card } from '../../components/frame/layout';
import { MessageCard } from '../../components/messages/MessageCard';
import { Page, Screen } from '../../components/frame/Screen';
import { Body, Heading } from '../../components/display/text';
import { showErrorToast } from '../../components/messages/toasts';
import { selectStatus } from '../../store/selectors';
import { damageAccepted, loadRequested, selectDamage } from '../../store/session';
import { damageLines } from './damageLines';

const PROBLEMS = {
    unread: {
        title: 'Couldn’t read your data',
        message: 'This device’s storage did not answer. Nothing has been changed.',
    },
    damaged: {
        title: 'Your saved data is damaged',
        message:
            'Nothing has been changed. You can go on with the rest, and the unreadable text will be kept aside on this device.',
    },
    newer: {
        title: 'Your data is from a newer version',
        message: 'Update Debt Ladder to open it. Nothing has been changed.',
    },
};

const Unreadable = () => (
    <Card>
        <Heading>What couldn’t be read</Heading>
        {damageLines(useSelector(selectDamage)).map((line) => (
            <Body key={line} testID="unreadable">
                {line}
            </Body>
        ))}
    </Card>
);

const StorageProblemScreen = () => {
    const dispatch = useDispatch();
    const status = useSelector(selectStatus);
    const isDamaged = status === 'damaged';
    const open = async (request) => {
        const { failed } = await dispatch(request);
        if (failed) showErrorToast('It still can’t be opened');
    };
    return (
        <Screen title="Debt Ladder">
            <Page>
                <MessageCard icon="warning-outline" {...PROBLEMS[status]} />
                {isDamaged && (
                    <>
                        <Unreadable />
                        <Button
                            kind="primary"
                            label="Continue with the rest"
                            onPress={() => open(damageAccepted())}
                        />
                    </>
                )}
                <Button
                    kind={isDamaged ? 'secondary' : 'primary'}
                    label="Try again"
                    onPress={() => open(loadRequested())}
                />
                <EraseButton />
            </Page>
        </Screen>
    );
};

export default StorageProblemScreen;
