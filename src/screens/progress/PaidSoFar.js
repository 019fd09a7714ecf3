import { useState } from 'react';
import { Chips } from '../../components/controls/Chips';
import { ShortList } from '../../components/controls/ShortList';
import { Stat, Stats } from '../../components/display/Stat';
import { Caption, Heading } from '../../components/display/text';
import { Card, Divider } from '../../components/frame/layout';
import { paidLines } from './accountLines';
import { AccountRow } from './AccountRow';
import { BalanceLines } from './BalanceLines';
import { Repaid } from './Repaid';

const GROUPINGS = [
    { value: 'years', label: 'By year' },
    { value: 'debts', label: 'By debt' },
];

const TONES = { Principal: 'gain', Interest: 'cost' };

const hasMoved = (year) => year.end !== year.start || year.principal !== 0 || year.interest !== 0;

const rowsOf = ({ byYear, byDebt }, grouping) =>
    grouping === 'debts'
        ? byDebt.map((account) => ({
              id: account.debt.id,
              title: account.debt.saved.name,
              account,
          }))
        : byYear
              .filter(hasMoved)
              .reverse()
              .map((account, i) => ({
                  id: account.year,
                  title: String(account.year),
                  account,
                  endLabel: i === 0 ? 'Owed today' : 'Owed at the end',
              }));

export const PaidSoFar = ({ history, repaid, money }) => {
    const [grouping, setGrouping] = useState('years');
    return (
        <Card>
            <Heading>Paid so far</Heading>
            <Repaid repaid={repaid} money={money} />
            <Stats testID="paid in all">
                {paidLines(history.all, money).map(([label, value]) => (
                    <Stat key={label} label={label} value={value} tone={TONES[label]} />
                ))}
            </Stats>
            <Divider />
            <BalanceLines account={history.all} money={money} />
            <Caption>This counts only what you have logged here.</Caption>
            <Chips
                label="Paid so far"
                options={GROUPINGS}
                value={grouping}
                onChange={setGrouping}
            />
            <ShortList key={grouping} items={rowsOf(history, grouping)} noun={grouping} whole={6}>
                {({ id, ...row }) => <AccountRow key={id} {...row} money={money} />}
            </ShortList>
        </Card>
    );
};
