import { byId, hasSpareMoney, targetOrder } from '../../../engine';
import { savingVerdict } from '../../../utils/savingWording';
import { shownSavings } from '../../../utils/wording';
import { strategyInSentence } from '../planWording';
import { shortName } from '../shortName';

const NAMED = 2;

/** Who gets the extra, in one line. */
export const orderSummary = ({ household: { debts, loans }, plan, hasOwnOrder }) => {
    if (!hasSpareMoney(plan)) return 'No debt goes first under minimum-only';
    const debtsById = byId(debts);
    const names = targetOrder(loans, plan)
        .slice(0, NAMED)
        .map((id) => shortName(debtsById.get(id)));
    const rest = debts.length > NAMED ? `, and ${debts.length - NAMED} more` : '';
    return `${hasOwnOrder ? 'Your own: ' : ''}${names.join(', then ')}${rest}`;
};

const verdictAgainst = (projection, baseline, against, money) => {
    const name = strategyInSentence(against);
    if (!projection.date) return { tone: 'cost', text: 'Does not finish' };
    if (!baseline.date) return { tone: 'gain', text: `Finishes, which ${name} does not` };
    return savingVerdict(shownSavings(projection, baseline, money), money, name);
};

/** An order against the strategy that it stands in for, as a `text` and its `tone`. */
export const orderVerdict = ({ plan: { strategy }, active, columns, hasOwnOrder }, money) =>
    hasOwnOrder
        ? verdictAgainst(active, columns[strategy], strategy, money)
        : { tone: 'muted', text: `Following ${strategyInSentence(strategy)}` };

/** What a `cheaperOrder` saves, and `why`. */
export const cheaperWording = ({ projection, baseline, against, debt, ahead, change }, money) => {
    const move = `${shortName(debt)} ${ahead ? `ahead of ${shortName(ahead)}` : 'first'}`;
    const reason = change?.kind === 'offer' ? 'its offer ends' : 'its rate rises';
    return {
        saving: verdictAgainst(projection, baseline, against, money).text,
        why: change ? `${move}, before ${reason}` : move,
    };
};

export const cheaperSummary = ({ projection, baseline }, money) =>
    baseline.date
        ? `Another order saves ${money(shownSavings(projection, baseline, money).interest)}`
        : 'Another order clears every debt';
