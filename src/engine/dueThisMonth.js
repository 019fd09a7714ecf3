import { billIn } from './bills';
import { monthOf } from './calendar';
import { asPlanned } from './debt';
import { payMonth, startRun } from './monthlyStep';
import { ownLoanOf } from './projection';

/** An open debt's part of "Due this month": its payment and escrow, or its last payment if less. */
export const dueThisMonth = (debt) => {
    const bill = billIn(debt, Math.max(monthOf(debt.today), debt.ledger.firstMonth));
    if (!bill) return 0;
    const { loan, startMonth } = ownLoanOf(debt);
    const run = startRun(loan);
    const owed = payMonth(run, 1) + run.balance + (startMonth === bill.month ? bill.paid : 0);
    return Math.min(asPlanned(debt, bill.payment), owed) + bill.escrow;
};
