import { ProgressBar } from '../../components/bars';
import { Icon } from '../../components/Icon';
import { Card, Lines, Row } from '../../components/layout';
import { Problem } from '../../components/Problem';
import { Stat, Stats } from '../../components/Stat';
import { Caption } from '../../components/text';
import { DEBT_TYPES } from '../../constants/catalog';
import { NEVER_CLEARS } from '../../constants/statements';
import { neverClears, percentRepaid } from '../../engine';
import { isActive } from '../../store/standings';
import { formatDay } from '../../utils/dates';
import { formatApr } from '../../utils/money';

export const DebtSummary = ({ debt, money }) => {
    const { label, icon } = DEBT_TYPES.get(debt.type);
    const percent = percentRepaid(debt);
    return (
        <Card>
            <Stat hero label="Balance" value={money(debt.balance)} />
            <Lines>
                <ProgressBar percent={percent} />
                <Caption>{`${percent}% of ${money(debt.originalBalance)} repaid`}</Caption>
                <Row>
                    <Icon name={icon} size={14} />
                    <Caption>{`${label} · ${formatApr(debt.aprPercent)}`}</Caption>
                </Row>
            </Lines>
            {isActive(debt) ? (
                <Stats>
                    <Stat label="Each month" value={money(debt.payment)} />
                    <Stat label="Next due" value={formatDay(debt.firstDue)} />
                </Stats>
            ) : (
                <Stat label="Paid off" value={formatDay(debt.paidOffAt)} tone="gain" />
            )}
            {isActive(debt) && neverClears(debt) && <Problem standing>{NEVER_CLEARS}</Problem>}
        </Card>
    );
};
