import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Card, Spread } from '../../components/frame/layout';
import { MonthPicker } from '../../components/controls/MonthPicker';
import { Caption, Heading, Strong } from '../../components/display/text';
import { STRATEGY_LABELS } from '../../constants/catalog';
import { amountToFinishBy, debtsGoingFirst, MAX_MONTHS, monthOf } from '../../engine';
import { useSave } from '../../components/messages/useSave';
import { amountSet, strategyChosen, together } from '../../store/actions';
import { monthName } from '../../utils/dates';

const OPENS_MONTHS_AHEAD = 36;

const Answer = ({ household, plan, strategy, month, extraInUse, money, onUse }) => {
    const save = useSave();
    const found = amountToFinishBy(household, { ...plan, strategy, order: [] }, month);
    const needed = found && found.extra;
    const inUse = extraInUse === needed;
    const label = STRATEGY_LABELS[strategy];
    const answer = { 0: 'No extra needed', null: 'No extra is enough' }[needed];
    const use = () => {
        onUse();
        save(
            together([
                strategyChosen(strategy),
                amountSet({ ...found, month: household.startMonth }),
            ]),
        );
    };
    return (
        <Spread testID={`${label} goal`}>
            <View accessible style={{ flexShrink: 1 }}>
                <Caption>{`${label} by ${monthName(month)}`}</Caption>
                <Strong $tone={needed === null ? 'cost' : 'text'}>
                    {answer ?? `${money(needed)} extra`}
                </Strong>
            </View>
            {needed !== null && (
                <Button
                    label={inUse ? 'In use' : 'Use'}
                    name={`${inUse ? 'In use' : 'Use'}: ${label} with ${money(needed)} extra`}
                    disabled={inUse}
                    onPress={use}
                />
            )}
        </Spread>
    );
};

export const Goal = ({ household, plan, money, onUse }) => {
    const thisMonth = monthOf(household.today);
    const [month, setMonth] = useState(null);
    const solvedMonth = useDeferredValue(month);
    const pure = debtsGoingFirst(household, plan).length === 0;
    const besides = plan.oneOffs.length > 0 ? ', besides your one-offs' : '';
    return (
        <Card>
            <Heading>Debt-free by a date</Heading>
            <Caption>{`Pick a month to see the monthly extra it takes${besides}.`}</Caption>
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
                        {...{ household, strategy, money, onUse }}
                        plan={plan}
                        month={solvedMonth}
                        extraInUse={pure && plan.strategy === strategy && plan.extraMonthly}
                    />
                ))}
        </Card>
    );
};
