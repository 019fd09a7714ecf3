import { DEBT_TYPES } from '../../src/constants/catalog';
import { STATEMENTS } from '../support/statements';

const enter = async (app, { label, value, isTap, isDate }) => {
    if (isTap) return app.press(label);
    return isDate ? app.pickDate(label, value) : app.type(label, value);
};

const MONTH = { month: 'short', year: 'numeric' };
const DOLLARS = { style: 'currency', currency: 'USD' };

const statementJourney = ({ type, steps, bill, ends }) => [
    `a statement is all that it takes: ${type}`,
    async (app) => {
        const month = new Date(`${ends}-15`).toLocaleDateString('en-US', MONTH);
        const amount = (bill / 100).toLocaleString('en-US', DOLLARS);
        await app.launch({});
        await app.returnOn('2027-01-10');
        await app.press('Add a debt');
        await app.press(DEBT_TYPES.get(type).label);
        await app.type('Name', 'Debt');
        for (const step of steps) await enter(app, step);
        await app.sees(`${amount} a month · Clears ${month} on this payment alone`);
        await app.press('Save');
        await app.shows('Debt-free', month);
    },
];

export const statements = Object.fromEntries(STATEMENTS.map(statementJourney));
