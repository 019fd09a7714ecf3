import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { styled } from 'styled-components/native';
import { Figure } from '../../components/display/Figure';
import { Icon } from '../../components/display/Icon';
import { Row, Spread } from '../../components/frame/layout';
import { IconCaption } from '../../components/messages/IconCaption';
import { Caption, Strong } from '../../components/display/text';
import { Touchable } from '../../components/controls/Touchable';
import { color, radius, size, space } from '../../constants/theme';
import { NeverShrinks } from './NeverShrinks';
import { useSteady } from './useSteady';

const LOOKS = {
    due: { icon: 'calendar-outline', tone: 'muted' },
    partPaid: { icon: 'contrast-outline', tone: 'highlight' },
    overdue: { icon: 'alert-circle', tone: 'cost' },
    paid: { icon: 'checkmark-circle', tone: 'gain' },
    missed: { icon: 'close-circle-outline', tone: 'muted' },
};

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

/** A line of the month's list, from its `wordingOf`. Only one whose words change is drawn again. */
export const MonthRow = memo(function MonthRow(props) {
    const { debtId, name, amount, state, status, detail, open, onMark, onUndo } = props;
    const navigation = useNavigation();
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
                        <Strong $tone={tone}>{name}</Strong>
                        <Figure tone={tone}>{amount}</Figure>
                    </Spread>
                    <IconCaption {...LOOKS[state]}>{status}</IconCaption>
                    {detail && <Caption $tone="highlight">{detail}</Caption>}
                </Touchable>
                <Action
                    name={name}
                    open={open}
                    onMark={() => onMark(debtId)}
                    onUndo={onUndo && (() => onUndo(debtId))}
                />
            </Line>
        </NeverShrinks>
    );
});
