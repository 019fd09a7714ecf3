import { B_PAID_OFF } from '../../../test/journeys/planSteps';
import { household as seeded } from '../../../test/support/households';
import { outlookFor } from '../../../test/support/outlooks';
import { FAMILY } from '../../../test/support/storedData';
import { heldIn, holding, monthList, standingMoney } from '../../engine';
import { extraText } from '../readers';
import { typedInto } from './amounts';

const figuresOf = ({ household, plan, columns, active }) => {
    const { holds, ...standing } = standingMoney(household, plan);
    const { rows, summary } = monthList(household, plan, active);
    return { standing, columns, summary, left: rows.map(({ left }) => left) };
};

const households = Array.from({ length: 20 }, (_, seed) => ({
    debts: seeded(1 + (seed % 8), seed + 1),
    plan: { extraMonthly: seed * 3705 },
}));

test.each([FAMILY, B_PAID_OFF, ...households])(
    'typing the total on show changes no figure of a plain household (%#)',
    (data) => {
        const before = outlookFor(data);
        const { household, plan } = before;
        const text = extraText(standingMoney(household, plan).total);
        const { held } = typedInto(null, heldIn(plan, household.startMonth), 'total', text);
        const after = outlookFor({ ...data, plan: holding(plan, held, household.startMonth) });
        expect(after.plan.monthlyTotal).toBeGreaterThan(0);
        expect(figuresOf(after)).toEqual(figuresOf(before));
    },
);
