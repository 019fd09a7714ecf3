import { memo } from 'react';
import { Card } from '../../components/layout';
import { ShortList } from '../../components/ShortList';
import { SwitchRow } from '../../components/SwitchRow';
import { Caption, Heading } from '../../components/text';
import { useSave } from '../../hooks/useSave';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { rolloverSet } from '../../store/changes';
import { selectRollovers } from '../../store/selectors';

export const Rollovers = memo(function Rollovers({ money }) {
    const paidOff = useVisibleSelector(selectRollovers);
    const save = useSave();
    if (paidOff.length === 0) return null;
    return (
        <Card>
            <Heading>Freed payments</Heading>
            <Caption>
                A paid-off debt’s payment stays in your avalanche or snowball. Switch it off if that
                money now goes elsewhere.
            </Caption>
            <ShortList items={paidOff} noun="freed payments">
                {(debt) => (
                    <SwitchRow
                        key={debt.id}
                        label={`Roll over ${debt.name}`}
                        hint={`${money(debt.payment)} a month`}
                        value={debt.rollsOver}
                        onChange={(rollsOver) => save(rolloverSet({ debtId: debt.id, rollsOver }))}
                    />
                )}
            </ShortList>
        </Card>
    );
});
