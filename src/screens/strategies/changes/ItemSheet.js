import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { DangerButton } from '../../../components/controls/DangerButton';
import { MonthPicker } from '../../../components/controls/MonthPicker';
import { Caption, Strong } from '../../../components/display/text';
import { Sheet } from '../../../components/frame/Sheet';
import { MAX_MONTHS, monthKey, monthOf } from '../../../engine';
import { Form } from '../../../forms/Form';
import { useLive } from '../../../hooks/useLive';
import { usePlanPreview } from '../../../hooks/usePreview';
import { selectMoney } from '../../../store/selectors';
import { shortfallLine } from '../planWording';
import { itemTitle, itemVerdict } from './itemWording';

// Or a longer answer would lift the sheet, and the months with it.
const TWO_LINES = { minHeight: 44 };

const Preview = ({ item, action }) => {
    const money = useSelector(selectMoney);
    const preview = usePlanPreview(action);
    const { tone, text } = preview.error
        ? { tone: 'cost', text: preview.error }
        : itemVerdict(item, preview, money);
    const shortfall =
        item.holds === 'total' && !preview.error && shortfallLine(preview.projection, money);
    return (
        <View {...useLive(text)}>
            <Strong $tone={tone}>{text}</Strong>
            {shortfall && <Caption $tone="cost">{shortfall}</Caption>}
        </View>
    );
};

/** The sheet of a one-off, change or skip, with what it would save or cost above Save. */
export const ItemSheet = ({ title, form, children }) => {
    const navigation = useNavigation();
    const { item, action } = form.reading;
    const summary = (
        <View testID="item saving" style={TWO_LINES}>
            {item ? (
                <Preview item={item} action={action} />
            ) : (
                <Strong $tone="muted">Enter an amount to see what it does</Strong>
            )}
        </View>
    );
    return (
        <Sheet title={title} onClose={() => navigation.goBack()}>
            <Form form={form} summary={summary}>
                {children}
            </Form>
        </Sheet>
    );
};

export const ItemMonth = ({ form, earliest }) => (
    <MonthPicker
        value={monthOf(form.reading.texts.month)}
        earliest={earliest}
        latest={earliest + MAX_MONTHS - 1}
        onChange={(month) => form.onChange(monthKey(month), 'month')}
    />
);

export const DeleteItem = ({ noun, item, onConfirm }) => (
    <DangerButton
        label={`Delete ${noun}`}
        title={`Delete this ${noun}?`}
        message={`“${itemTitle(item, useSelector(selectMoney))}” will leave your plan. Payments that you have logged stay.`}
        action="Delete"
        onConfirm={onConfirm}
    />
);
