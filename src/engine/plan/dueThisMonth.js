import { monthOf } from '../basics/calendar';
import { remembered } from '../basics/remembered';
import { billIn } from '../ledger/bills';
import { asPlanned } from '../ledger/asking';
import { payMonth, startRun } from '../simulation/monthlyStep';
import { ownLoanOf } from './projection';

/** An open debt's part of "Due this month": its payment and escrow, or its last payment if less. */
export const dueThisMonth = remembered((debt) => {
    const bill = billIn(debt, Math.max(monthOf(debt.today), debt.ledger.firstMonth));
    if (!bill) return 0;
    const run = startRun(ownLoanOf(debt).loan);
    const owed = payMonth(run, 1, 1) + run.balance + bill.paid;
    return Math.min(asPlanned(debt, bill.payment), owed) + bill.escrow;
});
