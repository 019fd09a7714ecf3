import { useNavigation } from '@react-navigation/native';
import { styled } from 'styled-components/native';
import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { Row, Spread } from '../../components/layout';
import { Note } from '../../components/Note';
import { Caption, Strong } from '../../components/text';
import { Touchable } from '../../components/Touchable';
import { color, radius, size, space } from '../../constants/theme';
import { detailOf, statusOf } from './monthRowWording';
import { NeverShrinks } from './NeverShrinks';
import { useSteady } from './useSteady';

const Line = styled(Row)`
    align-items: flex-start;
    padding-vertical: ${space.sm}px;
    border-top-width: 1px;
    border-top-color: ${color.raised};
`;

const Tick = styled(Touchable)`
    align-items: center;
    border: 1px solid ${color.accent};
    border-radius: ${radius.pill}px;
`;

const Slot = styled.View`
    min-width: ${size.touch}px;
`;

const Action = ({ name, open, onMark, onUndo }) => {
    const steady = useSteady(open);
    return (
        <Slot>
            {open && (
                <Tick aria-label={`Mark ${name} paid`} disabled={!steady} onPress={onMark}>
                    <Icon name="checkmark" size={22} />
                </Tick>
            )}
            {onUndo && (
                <Touchable aria-label={`Undo ${name}`} disabled={!steady} onPress={onUndo}>
                    <Caption $tone="highlight" $centred>
                        Undo
                    </Caption>
                </Touchable>
            )}
        </Slot>
    );
};

export const MonthRow = ({ row, money, onMark, onUndo }) => {
    const navigation = useNavigation();
    const { id: debtId, saved } = row.debt;
    const open = row.left > 0;
    const status = statusOf(row);
    const detail = detailOf(row, money);
    const tone = open ? 'text' : 'muted';
    return (
        <NeverShrinks>
            <Line>
                <Touchable
                    testID="month row"
                    style={{ flex: 1 }}
                    accessibilityHint={open ? 'Logs another amount or date' : 'Opens this debt'}
                    onPress={() =>
                        open
                            ? navigation.navigate('LogPayment', { debtId, fromList: true })
                            : navigation.navigate('DebtDetail', { debtId })
                    }
                >
                    <Spread>
                        <Strong $tone={tone}>{saved.name}</Strong>
                        <Figure tone={tone}>
                            {open ? money.due(row.left) : money.due(row.paid)}
                        </Figure>
                    </Spread>
                    <Note icon={status.icon} tone={status.tone}>
                        {status.text}
                    </Note>
                    {detail && <Caption $tone="highlight">{detail}</Caption>}
                </Touchable>
                <Action name={saved.name} open={open} onMark={onMark} onUndo={onUndo} />
            </Line>
        </NeverShrinks>
    );
};
