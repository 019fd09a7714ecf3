import { useSelector } from 'react-redux';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { useSave } from '../../../components/messages/useSave';
import { dwarfingDebt, isActive } from '../../../engine';
import { leftOutSet } from '../../../forms/plan/leftOut';
import { selectHousehold, selectMoney } from '../../../store/selectors';
import { inSentence } from '../../../utils/wording';
import { Switches } from './Switches';

const INTRO =
    'Switch off a debt, such as a mortgage, to plan for the rest. It stays on the Ladder with its bills, but gets no extra and is not in your date or monthly total.';

const PlanDebtsScreen = () => {
    const { all } = useSelector(selectHousehold);
    const money = useSelector(selectMoney);
    const save = useSave();
    const debts = all.filter(isActive).sort((a, b) => b.ledger.balance - a.ledger.balance);
    const largest = dwarfingDebt(debts);
    return (
        <Switches title="Debts in the plan" intro={INTRO}>
            {debts.map((debt) => {
                const { name, leftOut } = debt.saved;
                const note = leftOut ? 'Left out' : debt === largest && 'Over half of what you owe';
                return (
                    <SwitchRow
                        key={debt.id}
                        label={inSentence(name)}
                        aria-label={`Include ${inSentence(name)}`}
                        hint={money(debt.ledger.balance) + (note ? ` · ${note}` : '')}
                        value={!leftOut}
                        onChange={(included) => save(leftOutSet(debt, !included))}
                    />
                );
            })}
        </Switches>
    );
};

export default PlanDebtsScreen;
