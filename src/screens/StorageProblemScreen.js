import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../components/Button';
import { EraseButton } from '../components/EraseButton';
import { Notice } from '../components/Notice';
import { Page, Screen } from '../components/Screen';
import { showErrorToast } from '../components/toasts';
import { selectStatus } from '../store/selectors';
import { loadRequested } from '../store/session';

const PROBLEMS = {
    unread: {
        title: 'Couldn’t read your data',
        message: 'This device’s storage did not answer. Nothing has been changed.',
    },
    damaged: {
        title: 'Your saved data is damaged',
        message:
            'Part of it can’t be understood, so none of it is shown. Nothing has been changed.',
    },
    newer: {
        title: 'Your data is from a newer version',
        message: 'Update Debt Ladder to open it. Nothing has been changed.',
    },
};

const StorageProblemScreen = () => {
    const dispatch = useDispatch();
    const problem = PROBLEMS[useSelector(selectStatus)];
    const retry = async () => {
        const { failed } = await dispatch(loadRequested());
        if (failed) showErrorToast('It still can’t be opened');
    };
    return (
        <Screen title="Debt Ladder">
            <Page>
                <Notice icon="warning-outline" {...problem} />
                <Button kind="primary" label="Try again" onPress={retry} />
                <EraseButton />
            </Page>
        </Screen>
    );
};

export default StorageProblemScreen;
