import { borrower } from '../../../test/support/borrower';
import { LOAN, storedPayments } from '../../../test/support/storedData';
import * as ledger from '../../engine/ledger/replay';
import { errorsOf } from '../rules';
import { readDebtDraft } from './draft';
import { debtSchema } from './schema';

const withPayments = () => borrower({ debts: [LOAN], payments: storedPayments(3, ['Loan']) });

afterEach(() => jest.restoreAllMocks());

test('a key in the name replays the ledger once', async () => {
    const user = await withPayments();
    const { balance } = user.debt('Loan').ledger;
    const replay = jest.spyOn(ledger, 'replayLedger');
    const { debt } = user.editor('Loan', { name: 'Loans' });
    expect([debt.saved.name, debt.ledger.balance]).toEqual(['Loans', balance]);
    expect(replay).toHaveBeenCalledTimes(1);
});

test('a balance dated before the start is refused each time that it is read', async () => {
    const user = await withPayments();
    const first = user.editor('Loan', { currentBalance: '9000', balanceAsOf: '2026-01-01' });
    const again = errorsOf(debtSchema, readDebtDraft(first.typed, first.context));
    const refusal = { balanceAsOf: 'This can’t be before the start date' };
    expect([first.errors, again]).toEqual([refusal, refusal]);
});
