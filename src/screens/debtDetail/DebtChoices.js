import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { LinkRow } from '../../components/controls/LinkRow';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Divider, Stack } from '../../components/frame/layout';
import { useSave } from '../../components/messages/useSave';
import { dwarfingDebt } from '../../engine';
import { usePlanPreview } from '../../hooks/usePreview';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { debtAmended } from '../../store/actions';
import { selectHousehold } from '../../store/selectors';
import { payoffLabel } from '../../utils/wording';

const LeaveOut = ({ debt }) => {
    const save = useSave();
    const { leftOut } = debt.saved;
    const leaving = (value) => debtAmended({ debtId: debt.id, leftOut: value });
    const { projection } = usePlanPreview(leaving(true));
    const rest = projection?.date ? ` The other debts clear by ${payoffLabel(projection)}.` : '';
    return (
        <SwitchRow
            label="Leave out of the plan"
            hint={`It keeps its bills, but gets no extra or rollover.${rest}`}
            value={leftOut}
            onChange={(value) => save(leaving(value))}
        />
    );
};

/** What else can be done about an open debt. */
export const DebtChoices = ({ debt }) => {
    const navigation = useNavigation();
    const { debts, leftOut } = useVisibleSelector(selectHousehold);
    const isMost = debts.length > 1 && dwarfingDebt([...debts, ...leftOut])?.id === debt.id;
    // The switch must not go from under the finger that brings the debt back.
    const [wasLeftOut] = useState(debt.saved.leftOut);
    return (
        <Stack>
            <LinkRow
                label="Compare an offer"
                hint="A refinance, consolidation or balance transfer"
                onPress={() => navigation.navigate('Offer', { debtId: debt.id })}
            />
            {(isMost || wasLeftOut || debt.saved.leftOut) && <LeaveOut debt={debt} />}
            <Divider />
        </Stack>
    );
};
