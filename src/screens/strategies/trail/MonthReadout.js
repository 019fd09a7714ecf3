import { View } from 'react-native';
import { MonthCursor } from '../../../components/chart/MonthCursor';
import { Caption } from '../../../components/display/text';
import { monthName } from '../../../utils/dates';
import { MONTH_FIGURES, monthFigures } from './trailMonth';

/** The month under the chart's cursor: its figures, and whatever sets it apart. */
export const MonthReadout = ({ trail, month, onMonth, money }) => {
    const { months, startMonth } = trail;
    const figures = monthFigures(trail, month, money);
    const events = trail.events.filter((event) => event.month === month);
    return (
        <View>
            <MonthCursor
                title={monthName(startMonth + month - 1)}
                caption={`Month ${month} of ${months}`}
                readings={MONTH_FIGURES.map((label, i) => ({ label, value: figures[i] }))}
                month={month}
                months={months}
                onMonth={onMonth}
            />
            {events.length > 0 && (
                <View accessible testID="month events">
                    {events.map(({ words, tone }, i) => (
                        <Caption key={i} $tone={tone}>
                            {words(money)}
                        </Caption>
                    ))}
                </View>
            )}
        </View>
    );
};
