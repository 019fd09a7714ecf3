import { whyNever } from '../../engine';
import { neverClearsWarning } from '../../utils/termsWording';
import { ErrorLine } from './ErrorLine';

/** The warning on a debt whose `own` projection never ends. `payoff` is the plan's, if known. */
export const NeverClears = ({ debt, own, payoff, money, standing }) =>
    own.outcome === 'never' && (
        <ErrorLine standing={standing}>
            {neverClearsWarning(whyNever(debt, own), money, Boolean(payoff?.date))}
        </ErrorLine>
    );
