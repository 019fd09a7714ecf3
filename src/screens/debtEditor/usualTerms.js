import { DEBT_TYPES } from '../../constants/catalog';
import { QUOTES_COMPOUNDED_RATES } from '../../utils/regions';

/**
 * Whether a term stands among the main fields, and not under "More terms". No key changes this, so
 * a field never moves while it is typed in.
 */
export const leadsWith = ({ texts, context }, term) =>
    term === 'rateBasis'
        ? QUOTES_COMPOUNDED_RATES || (context.debt?.saved.rateBasis ?? 'nominal') !== 'nominal'
        : DEBT_TYPES.get(texts.type).usualTerms.includes(term);
