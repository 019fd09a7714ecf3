import { View } from 'react-native';
import { ShortList } from '../../../components/controls/ShortList';
import { legendLines } from './legendLines';
import { LegendRow } from './LegendRow';

export const Legend = ({ trail, month, onAlone, money }) => (
    <View>
        <ShortList items={legendLines(trail, month, money)} noun="debts" whole={6}>
            {(line) => (
                <LegendRow
                    key={line.id}
                    {...line}
                    alone={line.id === trail.view.value}
                    onAlone={onAlone}
                />
            )}
        </ShortList>
    </View>
);
