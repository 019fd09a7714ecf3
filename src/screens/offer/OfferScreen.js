import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Page, Screen } from '../../components/frame/Screen';
import { NoOpenDebts } from '../../components/messages/NoOpenDebts';
import { isActive } from '../../engine';
import { selectDebts } from '../../store/selectors';
import { OfferForm } from './OfferForm';
import { Recorded } from './Recorded';

const Offer = ({ debtId }) => {
    const debts = useSelector(selectDebts);
    // What was typed outlives the form, so that Undo comes back to the same comparison.
    const [{ typed, recordedId }, setLast] = useState({ typed: {} });
    const recorded = debts.find(({ id }) => id === recordedId);
    if (recorded) return <Recorded debt={recorded} debts={debts} />;
    if (debts.some(isActive))
        return <OfferForm debtId={debtId} kept={typed} onRecorded={setLast} />;
    return (
        <Page>
            <NoOpenDebts allPaid={debts.length > 0} />
        </Page>
    );
};

const OfferScreen = ({ route: { params } }) => (
    <Screen title="Compare an offer" back>
        <Offer debtId={params?.debtId} />
    </Screen>
);

export default OfferScreen;
