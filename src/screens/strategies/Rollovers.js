import { Card } from '../../components/frame/layout';
import { ShortList } from '../../components/controls/ShortList';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Caption, Heading } from '../../components/display/text';
import { useSave } from '../../components/messages/useSave';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { rolloverSet } from '../../store/actions';
import { selectHousehold } from '../../store/selectors';
import { inSentence } from '../../utils/wording';

export const Rollovers = ({ money }) => {
    const { all, paidOff } = useVisibleSelector(selectHousehold);
    const save = useSave();
    if (paidOff.length === 0) return null;
    const nameOf = (id) => inSentence(all.find((debt) => debt.id === id).saved.name);
    return (
        <Card>
            <Heading>Freed payments</Heading>
            <Caption>
                A paid-off debt’s payment stays in your avalanche or snowball. Switch it off if that
                money now goes elsewhere.
            </Caption>
            <ShortList items={paidOff} noun="freed payments">
                {({ id, payment, rollsOver }) => (
                    <SwitchRow
                        key={id}
                        label={`Roll over ${nameOf(id)}`}
                        hint={`${money.due(payment)} a month`}
                        value={rollsOver}
                        onChange={(on) => save(rolloverSet({ debtId: id, rollsOver: on }))}
                    />
                )}
            </ShortList>
        </Card>
    );
};
