import { instalment, simulateDebt, trailRow } from '../engine';
import tips from './tips.json';

const loan = (units, aprPercent, termMonths, paying) => {
    const terms = { balance: units * 100, aprPercent, termMonths };
    const payment = paying ?? instalment(terms);
    const { totalInterest, schedule } = simulateDebt({ ...terms, payment });
    return { payment, interest: totalInterest, firstInterest: trailRow(schedule, 1).interest };
};

const home = loan(300000, 6.5, 360);
const twelfth = Math.round(home.payment / 12);
const [car48, car72] = [loan(20000, 7, 48), loan(20000, 7, 72)];
const personal = loan(10000, 12, 48);
const refinanceSaving = loan(250000, 7, 300).payment - loan(250000, 6, 300).payment;

// Every sum with cents in a tip, in the order it is written.
const WORKED = {
    'monthly-interest': [loan(5000, 24, 12).firstInterest],
    'term-versus-payment': [car48.payment, car48.interest, car72.payment, car72.interest],
    'early-payments': [home.payment, home.firstInterest],
    'barely-above-interest': [11000, 20000].map(
        (paying) => loan(5000, 24, undefined, paying).interest,
    ),
    'payday-cost': [loan(500, 390, 1).interest],
    biweekly: [twelfth, home.interest - loan(300000, 6.5, 360, home.payment + twelfth).interest],
    'round-up': [personal.payment, personal.interest - loan(10000, 12, 48, 30000).interest],
    'break-even': [refinanceSaving],
    'restarting-the-clock': [loan(250000, 7, 300).interest, loan(250000, 6, 360).interest],
    consolidation: [loan(10000, 22, 36), loan(10000, 12, 36), loan(10000, 12, 84)].map(
        ({ interest }) => interest,
    ),
    // Rounded up: a few cents left when the offer ends would earn interest.
    'balance-transfer': [Math.ceil(618000 / 18)],
};

test('every worked figure in a tip is the engine’s', () => {
    const written = tips
        .map(({ id, body }) => [
            id,
            body.match(/[\d,]+\.\d\d/g)?.map((sum) => Number(sum.replace(/\D/g, ''))),
        ])
        .filter(([, sums]) => sums);
    expect(Object.fromEntries(written)).toEqual(WORKED);
    expect(tips.find(({ id }) => id === 'break-even').body).toContain(
        `month ${Math.ceil(400000 / refinanceSaving)}`,
    );
});

test('there are at least 36 tips, each with its own id', () => {
    expect(new Set(tips.map(({ id }) => id)).size).toBe(tips.length);
    expect(tips.length).toBeGreaterThanOrEqual(36);
});
