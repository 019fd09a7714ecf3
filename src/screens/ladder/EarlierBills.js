import { useState } from 'react';
import { Button, IconButton } from '../../components/controls/Button';
import { LinkRow } from '../../components/controls/LinkRow';
import { Card, Fill, Row } from '../../components/frame/layout';
import { IconCaption } from '../../components/messages/IconCaption';
import { color, space } from '../../constants/theme';
import { sumOf } from '../../engine';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { autopayAsks, debtsBehind } from '../../store/catchUp';
import { selectDebts } from '../../store/selectors';
import { namesOf } from './monthWording';
import { KeepsHeight, useHeld } from './stillness';
import { useCatchUp } from './useCatchUp';
import { WaysOut } from './WaysOut';

const Notice = ({ behind, onPress }) => {
    const count = sumOf(behind, ({ bills }) => bills.length);
    const debts = behind.map(({ debt }) => debt);
    return (
        <LinkRow
            testID="earlier bill"
            label={
                count === 1
                    ? '1 bill from an earlier month is open'
                    : `${count} bills from earlier months are open`
            }
            hint={
                debts.every(autopayAsks)
                    ? `Out of date until you say whether autopay paid ${namesOf(debts)}`
                    : `Out of date until you say what happened with ${namesOf(debts)}`
            }
            onPress={onPress}
        />
    );
};

const Settled = ({ children }) => (
    <IconCaption testID="caught up" icon="checkmark-circle" tone="gain">
        {children}
    </IconCaption>
);

/** After a gap: the way to say what became of earlier months' bills, and to take that back. */
export const EarlierBills = ({ money, onAsk }) => {
    const debts = useVisibleSelector(selectDebts);
    const catchUp = useCatchUp(debts);
    const [isAsking, setAsking] = useState(false);
    const behind = debtsBehind(debts);
    const isBehind = behind.length > 0;
    const wasBehind = useHeld(isBehind);
    const done = debts.length > 0 && catchUp.done;
    if (!isBehind && !wasBehind && !done) return null;
    const then = (act) => () => {
        onAsk();
        act();
    };
    return (
        <Card
            testID={isBehind ? 'earlier bills' : undefined}
            style={{
                marginTop: 12,
                paddingVertical: space.sm,
                borderColor: isBehind ? color.cost : color.hairline,
            }}
        >
            <KeepsHeight style={{ justifyContent: 'center' }}>
                {isBehind && <Notice behind={behind} onPress={then(() => setAsking(true))} />}
                {!isBehind && !done && <Settled>Earlier months are settled</Settled>}
                {done && (
                    <Row style={{ gap: 0 }}>
                        <Fill>
                            <Settled>{done.words}</Settled>
                        </Fill>
                        <Button
                            kind="quiet"
                            label="Undo"
                            name="Undo catching up"
                            onPress={then(catchUp.undo)}
                        />
                        <IconButton icon="close" label="Dismiss" onPress={then(catchUp.dismiss)} />
                    </Row>
                )}
            </KeepsHeight>
            {isAsking && isBehind && (
                <WaysOut
                    behind={behind}
                    catchUp={catchUp}
                    money={money}
                    onClose={() => setAsking(false)}
                />
            )}
        </Card>
    );
};
