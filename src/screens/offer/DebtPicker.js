import { memo } from 'react';
import { useSelector } from 'react-redux';
import { Chip } from '../../components/controls/Chips';
import { ShortList } from '../../components/controls/ShortList';
import { Wrap } from '../../components/frame/layout';

import { AmountField } from '../../forms/fields/AmountField';
import { FieldFrame } from '../../forms/fields/FieldFrame';
import { Pair } from '../../forms/fields/Pair';
import { pickName } from '../../forms/offer/moves';

import { selectExactMoney } from '../../store/selectors';
import { namesOf } from '../../utils/debtNames';
import { inSentence } from '../../utils/wording';
import { Suggestion } from '../debtEditor/Suggestion';

const LABEL = 'Debts to move, whole or in part';

// The characters that half of a small phone’s line holds.
const HALF_LINE = { name: 14, amount: 9 };

const isShort = ({ debt, payoffText }) =>
    debt.saved.name.length <= HALF_LINE.name && payoffText.length <= HALF_LINE.amount;

/** Two to a line, where all of them fit. */
const inLines = (moves) => {
    const count = moves.every(isShort) ? 2 : 1;
    return moves.flatMap((_, i) => (i % count ? [] : [moves.slice(i, i + count)]));
};

const Pick = memo(function Pick({ debt, picked, onChange }) {
    return (
        <Chip
            role="checkbox"
            testID="debt to move"
            label={debt.saved.name}
            icon={picked ? 'checkbox' : 'square-outline'}
            chosen={picked}
            onPress={() => onChange(!picked, pickName(debt))}
        />
    );
});

const MoveField = ({ form, move: { debt, name, payoffText, whole, stays } }) => {
    const money = useSelector(selectExactMoney);
    return (
        <AmountField
            label={`From ${inSentence(debt.saved.name)}`}
            placeholder={payoffText}
            hint={whole ? 'Today’s payoff' : stays > 0 && `${money(stays)} stays`}
            replaces={!(name in form.reading.typed)}
            {...form.field(name)}
        />
    );
};

/** The balance is neither a part nor the payoff, so the user says which they meant. */
const MoveAll = ({ form, move: { debt, name, payoff } }) => {
    const money = useSelector(selectExactMoney);
    return (
        <Suggestion label="Move it all" name={name} value={null} onChange={form.onChange}>
            {`Paying off ${namesOf([debt])} takes ${money(payoff)} today.`}
        </Suggestion>
    );
};

/** Which debts the offer would pay off, and how much of each. */
export const DebtPicker = ({ form }) => {
    const { open, moves } = form.reading;
    const picked = new Set(moves.map(({ debt }) => debt));
    const choice = (debt) => (
        <Pick key={debt.id} debt={debt} picked={picked.has(debt)} onChange={form.onChange} />
    );
    return (
        <>
            <FieldFrame label={LABEL} error={form.field('picks').error}>
                <Wrap role="group" aria-label={LABEL}>
                    <ShortList items={open} noun="debts" whole={12}>
                        {choice}
                    </ShortList>
                </Wrap>
            </FieldFrame>
            {inLines(moves).map((pair) => (
                <Pair key={pair[0].name}>
                    {pair.map((move) => (
                        <MoveField key={move.name} form={form} move={move} />
                    ))}
                </Pair>
            ))}
            {moves
                .filter(({ tooMuch }) => tooMuch)
                .map((move) => (
                    <MoveAll key={move.name} form={form} move={move} />
                ))}
        </>
    );
};
