import { memo, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Spread } from '../../components/layout';
import { Caption, Heading, Strong } from '../../components/text';
import { STRATEGY_LABELS } from '../../constants/catalog';
import { dayIn, extraToFinishBy, MAX_MONTHS, monthOf } from '../../engine';
import { useSave } from '../../hooks/useSave';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { strategyChosen } from '../../store/changes';
import { selectExtra, selectStrategy, selectTargetId, selectToday } from '../../store/selectors';
import { formatMonth } from '../../utils/dates';
import { MonthPicker } from '../../components/MonthPicker';

const OPENS_MONTHS_AHEAD = 36;

const Answer = memo(function Answer({ debts, freed, strategy, month, money }) {
    const save = useSave();
    const needed = useMemo(
        () => extraToFinishBy(debts, { strategy, freed }, month),
        [debts, strategy, freed, month],
    );
    const inUse = useVisibleSelector(
        (state) =>
            selectExtra(state) === needed &&
            selectStrategy(state) === strategy &&
            !selectTargetId(state),
    );
    const label = STRATEGY_LABELS[strategy];
    const answer = { 0: 'No extra needed', null: 'No extra is enough' }[needed];
    return (
        <Spread testID={`${label} goal`}>
            <View accessible style={{ flexShrink: 1 }}>
                <Caption>{`${label} by ${formatMonth(dayIn(month, 1))}`}</Caption>
                <Strong $tone={needed === null ? 'cost' : 'text'}>
                    {answer ?? `${money(needed)} extra`}
                </Strong>
            </View>
            {needed !== null && (
                <Button
                    label={inUse ? 'In use' : 'Use'}
                    name={`${inUse ? 'In use' : 'Use'}: ${label} with ${money(needed)} extra`}
                    disabled={inUse}
                    onPress={() => save(strategyChosen(strategy, { extraMonthly: needed }))}
                />
            )}
        </Spread>
    );
});

export const Goal = memo(function Goal({ debts, freed, money }) {
    const thisMonth = monthOf(useVisibleSelector(selectToday));
    const [month, setMonth] = useState(null);
    const solvedMonth = useDeferredValue(month);
    return (
        <Card>
            <Heading>Debt-free by a date</Heading>
            <Caption>Pick a month to see the monthly extra it takes.</Caption>
            {month === null ? (
                <Button
                    icon="calendar-outline"
                    label="Pick a month"
                    onPress={() => setMonth(thisMonth + OPENS_MONTHS_AHEAD)}
                />
            ) : (
                <MonthPicker
                    value={month}
                    earliest={thisMonth}
                    latest={thisMonth + MAX_MONTHS - 1}
                    onChange={setMonth}
                />
            )}
            {solvedMonth !== null &&
                ['avalanche', 'snowball'].map((strategy) => (
                    <Answer
                        key={strategy}
                        {...{ debts, freed, strategy, money }}
                        month={solvedMonth}
                    />
                ))}
        </Card>
    );
});
