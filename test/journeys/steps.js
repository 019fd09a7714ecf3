export const fill = async (app, fields) => {
    for (const [label, text] of Object.entries(fields)) await app.type(label, text);
};

export const addDebt = async (app, fields) => {
    await app.press('Add a debt');
    await fill(app, fields);
    await app.press('Save');
};

export const editDebt = async (app, name) => {
    await app.open('rung', name);
    await app.press('Edit');
};

/** From Debt Detail. Without an amount, it pays in full. */
export const logPayment = async (app, amount) => {
    await app.press('Log payment');
    await (amount ? app.type('Amount', amount) : app.press('Pay in full'));
    await app.press('Save');
    await app.lacks('Log payment to');
};

export const LOAN_FIELDS = {
    Name: 'Loan',
    'Original balance': '10,000',
    APR: '12',
    'Months left': '12',
};
