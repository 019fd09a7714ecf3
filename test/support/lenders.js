// Small lenders that keep their own books, in floating point and on a 365-day year. They share no
// code with the engine. Each has `bill(due)`, `pay(day, amount)`, `payoff(day)` and `statement(day)`.

const days = (from, to) => (Date.parse(to) - Date.parse(from)) / 86_400_000;

const simple = (balance, apr, from, to) => (balance * apr * days(from, to)) / 36_500;

/** Interest builds on the principal by the day, and a payment covers that first. */
export const dailyInterestLoan = ({ balance, apr, payment, from }) => {
    let [interest, since] = [0, from];
    const payoff = (day) => Math.round(balance + interest + simple(balance, apr, since, day));
    const accrue = (day) => {
        interest += Math.round(simple(balance, apr, since, day));
        since = day;
    };
    return {
        payoff,
        bill: (due) => Math.min(payment, payoff(due)),
        statement: () => balance,
        pay: (day, amount) => {
            accrue(day);
            balance -= Math.max(0, amount - interest);
            interest = Math.max(0, interest - amount);
        },
        capitalise: (day) => {
            accrue(day);
            [balance, interest] = [balance + interest, 0];
        },
    };
};

/** It asks nothing before `repaymentFrom`, and adds the interest to the principal on that day. */
export const studentLoan = ({ repaymentFrom, ...terms }) => {
    const loan = dailyInterestLoan(terms);
    let repaying = false;
    return {
        ...loan,
        bill: (due) => {
            if (due <= repaymentFrom) return 0;
            if (!repaying) loan.capitalise(repaymentFrom);
            repaying = true;
            return loan.bill(due);
        },
    };
};

/** Each bill bears a twelfth of the rate, and its escrow repays nothing. */
export const monthlyMortgage = ({ balance, apr, payment, escrow, from }) => {
    let [interest, escrowDue, paidTo] = [0, 0, from];
    const payoff = (day) => Math.round(balance + interest + simple(balance, apr, paidTo, day));
    return {
        payoff,
        statement: () => balance,
        bill: (due) => {
            interest += Math.round((balance * apr) / 1200);
            [escrowDue, paidTo] = [escrow, due];
            return payment >= payoff(due) ? payoff(due) : payment + escrow;
        },
        pay: (day, amount) => {
            const repaid = amount === payoff(day) ? amount : amount - escrowDue;
            balance += interest - repaid;
            [interest, escrowDue] = [0, 0];
        },
    };
};

/**
 * It compounds daily, and is charged `spending` a month, a little each day. Its minimum is 1% of
 * the balance and the cycle's interest, unless it has a fixed `payment`.
 */
export const dailyCard = ({ balance, apr, payment, spending = 0, floor = 2500, from }) => {
    let [since, cycleInterest] = [from, 0];
    const grownBy = (day) => {
        let [grown, interest] = [balance, 0];
        for (let left = days(since, day); left > 0; left--) {
            const earned = (grown * apr) / 36_500;
            interest += earned;
            grown += earned + (spending * 12) / 365;
        }
        return { grown, interest };
    };
    const accrue = (day) => {
        const { grown, interest } = grownBy(day);
        [balance, since, cycleInterest] = [grown, day, cycleInterest + interest];
    };
    const payoff = (day) => Math.round(grownBy(day).grown);
    return {
        payoff,
        statement: payoff,
        bill: (due) => {
            accrue(due);
            const minimum = Math.max(floor, (balance - cycleInterest) / 100 + cycleInterest);
            cycleInterest = 0;
            return Math.round(Math.min(payment ?? minimum, balance));
        },
        pay: (day, amount) => {
            accrue(day);
            balance -= amount;
        },
    };
};

/** Nothing is charged if it is repaid by `lastDay`. Otherwise all of it is, and it goes on as a card. */
export const deferredOffer = ({ balance, apr, payment, lastDay, from }) => {
    let [deferred, since, card] = [0, from, null];
    const cardOn = (day) => {
        if (!card && day > lastDay && balance > 0) {
            const owed = balance + deferred + simple(balance, apr, since, lastDay);
            card = dailyCard({ balance: owed, apr, payment, from: lastDay });
        }
        return card;
    };
    const payoff = (day) => cardOn(day)?.payoff(day) ?? balance;
    return {
        payoff,
        statement: payoff,
        bill: (due) => cardOn(due)?.bill(due) ?? Math.min(payment, balance),
        pay: (day, amount) => {
            if (cardOn(day)) return card.pay(day, amount);
            deferred += simple(balance, apr, since, day);
            [balance, since] = [balance - amount, day];
            return undefined;
        },
    };
};
