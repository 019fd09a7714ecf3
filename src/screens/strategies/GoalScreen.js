import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/controls/Button';
import { MonthPicker } from '../../components/controls/MonthPicker';
import { Caption, Strong } from '../../components/display/text';
import { Footer } from '../../components/frame/Footer';
import { Spread } from '../../components/frame/layout';
import { Sheet } from '../../components/frame/Sheet';
import { useSave } from '../../components/messages/useSave';
import { STRATEGY_LABELS } from '../../constants/catalog';
import { space } from '../../constants/theme';
import { MAX_MONTHS, monthOf, nextChangeIn } from '../../engine';
import { waysToGoal } from '../../forms/plan/goal';
import { useTextRoom } from '../../hooks/useTextRoom';
import { selectHousehold, selectMoney, selectPlan, selectProjection } from '../../store/selectors';
import { monthName } from '../../utils/dates';
import { storedMonthName } from './planWording';

// Where the plan has no date to start from.
const MONTHS_AHEAD = 36;

const Way = ({ way, needed, inUse, action, month, money, onUse }) => {
    const label = STRATEGY_LABELS[way] ?? 'Your order';
    const amount = needed && `${money.due(needed.amount)} ${needed.holds}`;
    const verb = inUse ? 'In use' : 'Use';
    return (
        <Spread testID={`${label} goal`} style={{ minHeight: 44 }}>
            <View accessible aria-live="polite" style={{ flexShrink: 1 }}>
                <Caption>{`${label} by ${monthName(month)}`}</Caption>
                {needed ? (
                    <Strong>{needed.amount > 0 ? `${amount} a month` : 'No extra needed'}</Strong>
                ) : (
                    <Strong $tone="cost">No extra is enough</Strong>
                )}
            </View>
            {needed && (
                <Button
                    label={verb}
                    name={`${verb}: ${label} with ${amount}`}
                    disabled={inUse}
                    onPress={() => onUse(action)}
                />
            )}
        </Spread>
    );
};

const GoalScreen = ({ navigation }) => {
    const household = useSelector(selectHousehold);
    const plan = useSelector(selectPlan);
    const money = useSelector(selectMoney);
    const { date } = useSelector(selectProjection);
    const save = useSave();
    const { cramped } = useTextRoom();
    const thisMonth = monthOf(household.today);
    const [month, setMonth] = useState(date ? monthOf(date) : thisMonth + MONTHS_AHEAD);
    const close = () => navigation.isFocused() && navigation.goBack();
    const use = async (action) => (await save(action)) && close();
    const until = nextChangeIn(household, plan);
    const besides = plan.oneOffs.length > 0 ? ', besides your one-offs' : '';
    const lasts = until
        ? ` The amount is for the months before your change in ${storedMonthName(until)}.`
        : '';
    const ways = waysToGoal(household, plan, month).map((way) => (
        <Way key={way.way} {...way} month={month} money={money} onUse={use} />
    ));
    return (
        <Sheet title="Debt-free by a date" onClose={close}>
            <ScrollView contentContainerStyle={{ gap: 12, padding: space.md, paddingTop: 0 }}>
                <Caption>{`Pick a month to see what it takes${besides}.${lasts}`}</Caption>
                <MonthPicker
                    value={month}
                    earliest={thisMonth}
                    latest={household.startMonth + MAX_MONTHS - 1}
                    onChange={setMonth}
                />
                {cramped && ways}
            </ScrollView>
            <Footer>{!cramped && ways}</Footer>
        </Sheet>
    );
};

export default GoalScreen;
