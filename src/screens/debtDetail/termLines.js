import {
    balloonOf,
    holdingPayment,
    isActive,
    laterFirstBill,
    paymentUnder,
    percentOfLimit,
    projectDebt,
    savings,
    termsToday,
} from '../../engine';
import { formatDay } from '../../utils/dates';
import { formatCount } from '../../utils/money';
import { changeHeadline, newTermsPhrase } from '../../utils/termsWording';
import { verdictOn } from './planVerdict';

// Each line is a term and what it means. `projection` is the plan's.

const changeLine = (debt, change, projection, money) => {
    const past = change.date <= debt.today;
    const payment = change.payment && paymentUnder(debt, change, projection);
    const terms = newTermsPhrase({ ...change, payment: payment || undefined }, money);
    const follows = payment
        ? ' That payment goes by the balance that your plan leaves.'
        : ' Your plan clears it before then.';
    const isToCome = change.proposed && !past && isActive(debt);
    return [
        changeHeadline(change, past),
        `${past ? 'Since then' : 'Then'}: ${terms || 'a new payment'}.${isToCome ? follows : ''}`,
    ];
};

const balloonLine = (debt, projection, money) => {
    const balloon = balloonOf(debt, projection);
    return (
        balloon && [
            `Balloon of ${money.due(balloon.amount)} on ${formatDay(balloon.date)}`,
            balloon.left > 0
                ? `Your plan leaves ${money.due(balloon.left)} to pay then.`
                : 'Your plan clears the debt before then.',
        ]
    );
};

/** "Stopping them saves…", or nothing where doing so gains nothing. */
const gainLine = (doing, projection, baseline, money, against) => {
    const { tone, text } = verdictOn(projection, baseline, money, against);
    const isGain = tone === 'gain' && !(savings(projection, baseline)?.months < 0);
    return isGain && `${doing} ${text[0].toLowerCase()}${text.slice(1)}.`;
};

const minimumLine = (debt, money) => {
    const { percent, plusInterest, floor } = debt.saved.minimum;
    const held = isActive(debt) && holdingPayment(debt);
    const holding = held && `Holding today’s ${money.due(held.payment)}`;
    return [
        `Minimum: ${formatCount(percent)}%${plusInterest ? ' + interest' : ''}, at least ${money.due(floor)}`,
        held && gainLine(holding, held, projectDebt(debt), money, 'paying only the minimum'),
    ];
};

const chargesLine = (debt, projection, stopped, money) => {
    const [after, before, against] = debt.saved.leftOut
        ? [
              projectDebt(stopped.household.leftOut.find(({ id }) => id === debt.id)),
              projectDebt(debt),
              'going on as now',
          ]
        : [stopped.projection, projection, 'your plan today'];
    return [
        `About ${money(termsToday(debt).spending)} of new charges a month`,
        gainLine('Stopping them', after, before, money, against),
    ];
};

const limitLine = ({ saved, ledger }, money) => [
    `Credit limit of ${money(saved.creditLimit)}`,
    `${percentOfLimit(ledger.balance, saved.creditLimit)}% of it is used.`,
];

/** What sets a debt apart from a plain loan. `stopped` is the preview with no more new charges. */
export const termLines = (debt, projection, stopped, money) => {
    const { minimum, escrow, byMonth, rollsOver, changes, creditLimit } = debt.saved;
    const firstBill = laterFirstBill(debt);
    return [
        firstBill && [
            `No bill until ${formatDay(firstBill.due)}`,
            'Interest builds up meanwhile, and then joins the balance.',
        ],
        ...changes.map((change) => changeLine(debt, change, projection, money)),
        balloonLine(debt, projection, money),
        minimum && minimumLine(debt, money),
        stopped?.household && chargesLine(debt, projection, stopped, money),
        creditLimit && limitLine(debt, money),
        escrow > 0 && [
            `${money.due(escrow)} of escrow and fees`,
            'Part of each bill. It repays nothing.',
        ],
        byMonth && ['Charged by the month', 'The interest is the same whichever day you pay.'],
        !rollsOver && ['No rollover', 'Its payment leaves your plan once it is paid off.'],
    ].filter(Boolean);
};
