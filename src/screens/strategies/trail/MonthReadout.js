import { IconButton } from '../../../components/Button';
import { Fill, Row, Spread } from '../../../components/layout';
import { Stat } from '../../../components/Stat';
import { Caption, Strong } from '../../../components/text';
import { monthTotals } from '../../../engine';
import { monthNames } from './trailModel';

const CENTRE = { textAlign: 'center' };

/** The month under the chart's cursor, with a way to step it that needs no drag. */
export const MonthReadout = ({ bands, month, months, onMonth, money }) => {
    const { paid, balance } = monthTotals(
        bands.map(({ trail }) => trail),
        month,
    );
    return (
        <>
            <Row>
                <IconButton
                    icon="chevron-back"
                    label="Month before"
                    disabled={month === 1}
                    onPress={() => onMonth(month - 1)}
                />
                <Fill testID="chart month" aria-live="polite">
                    <Strong style={CENTRE}>{monthNames(bands, month).join(' – ')}</Strong>
                    <Caption style={CENTRE}>{`Month ${month} of ${months}`}</Caption>
                </Fill>
                <IconButton
                    icon="chevron-forward"
                    label="Month after"
                    disabled={month === months}
                    onPress={() => onMonth(month + 1)}
                />
            </Row>
            <Spread>
                <Stat label="Paid that month" value={money(paid)} />
                <Stat label="Still owed" value={money(balance)} />
            </Spread>
        </>
    );
};
