import { useSelector } from 'react-redux';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { useSave } from '../../../components/messages/useSave';
import { byId, isPaidOff, rollsOver } from '../../../engine';
import { rolloverSet } from '../../../store/actions';
import { selectHousehold, selectMoney, selectPlan } from '../../../store/selectors';
import { inSentence } from '../../../utils/wording';
import { Switches } from './Switches';
import { rolloverDebts, whyNoRollover } from './switchWording';

const INTRO =
    'Once a debt is paid off, its payment rolls over to the next. Switch that off if the money will go elsewhere.';

const RolloverScreen = () => {
    const household = useSelector(selectHousehold);
    const money = useSelector(selectMoney);
    const why = whyNoRollover(household, useSelector(selectPlan));
    const save = useSave();
    const paidOff = byId(household.paidOff);
    const debts = rolloverDebts(household).sort((a, b) => isPaidOff(b) - isPaidOff(a));
    return (
        <Switches
            title="Rollover"
            intro={why ? `${why}, so these switches play no part now.` : INTRO}
        >
            {debts.map((debt) => (
                <SwitchRow
                    key={debt.id}
                    label={inSentence(debt.saved.name)}
                    aria-label={`Roll over ${inSentence(debt.saved.name)}`}
                    hint={
                        isPaidOff(debt)
                            ? `Paid off · ${money.due(paidOff.get(debt.id).payment)} a month`
                            : 'Once it is paid off'
                    }
                    value={rollsOver(debt)}
                    onChange={(on) => save(rolloverSet({ debtId: debt.id, rollsOver: on }))}
                />
            ))}
        </Switches>
    );
};

export default RolloverScreen;
