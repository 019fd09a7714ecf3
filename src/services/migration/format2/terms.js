// A debt's terms as format 2 read them.

/** The fee of a payday loan that one typed payment repays, in place of any rate; else null. */
export const flatFeeOn = ({ type, termMonths, paymentIsManual, payment }, balance) =>
    type === 'payday' && termMonths === 1 && paymentIsManual && payment >= balance
        ? payment - balance
        : null;
