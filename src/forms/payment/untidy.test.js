import { borrowerWith } from '../../../test/support/borrower';
import { everyTerm, figuresOf, seeds } from '../../../test/support/everyTerm';
import { addDays, isActive, isPayment } from '../../engine';
import { selectDebts } from '../../store/selectors';

const SEEDS = seeds(10, 300);

const ledgerOf = ({ ledger }) => [ledger.balance, ledger.unpaidInterest, ledger.rows.length];

/** What a hurried user might put into the sheet, in the order that it is typed. */
const untidyFields = (random, today, { bills }) => {
    const pick = (options) => options[random.whole(0, options.length - 1)];
    const all = {
        date: pick([addDays(today, -random.whole(0, 70)), addDays(today, 1), '', '0002-01-01']),
        fill: pick(['plan', 'full']),
        amount: pick([String(random.whole(1, 3000)), String(random.whole(1, 300)), '', 'x', '0']),
        bill: pick(['extra', ...bills.map(({ due }) => due.slice(0, 7))]),
        interest: pick(['0', '12.50', 'x']),
        isPayoff: true,
        coversOthers: true,
        inBalance: pick([true, false]),
    };
    return Object.fromEntries(Object.entries(all).filter(() => random.whole(0, 2) === 0));
};

test.each(SEEDS)(
    'whatever is typed is refused by a field, or saved as previewed (%i)',
    async (seed) => {
        const home = everyTerm(seed);
        const { random } = home;
        const user = await borrowerWith(home);
        let { today } = home;
        for (let visit = 0; visit < 8; visit++) {
            await user.goTo((today = addDays(today, random.whole(1, 25))));
            for (const { id, entries } of user.select(selectDebts).filter(isActive)) {
                const edited = random.whole(0, 3) === 0 && entries.findLast(isPayment);
                const how = edited ? { id: edited.id } : { fromList: random.whole(0, 1) === 0 };
                const sheet = user.payment(
                    id,
                    untidyFields(random, today, user.payment(id, {}, how)),
                    how,
                );
                if (Object.keys(sheet.errors).length > 0) continue;
                await sheet.save();
                expect(ledgerOf(user.debt(id))).toEqual(ledgerOf(sheet.after));
            }
        }

        // And opening any of those payments and saving it changes nothing.
        const before = figuresOf(user);
        for (const { id, ledger } of user.select(selectDebts)) {
            for (const { entry } of ledger.rows.filter((row) => isPayment(row.entry))) {
                await user.payment(id, {}, { id: entry.id }).save();
            }
        }
        expect(figuresOf(user)).toEqual(before);
    },
);
