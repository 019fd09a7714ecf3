import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text, View } from 'react-native';
import { TableList } from '../../src/components/table/TableList';
import { FieldGroup } from '../../src/forms/fields/FieldGroup';
import { TextField } from '../../src/forms/fields/TextField';

const NO_ROWS = { columns: [], rowCount: 0 };
const { scrollTo } = ScrollView.prototype;

// Jest has no layout. The field is 70 high at 500, and its group 250 high.
View.prototype.measureLayout.mockImplementation(function (_, report) {
    const isGroup = this.props.children.props?.value !== undefined;
    report(0, 500, 358, isGroup ? 250 : 70);
});

const fire = (element, ...event) => act(async () => fireEvent(element, ...event));
const setHeight = (height) =>
    fire(screen.getByTestId('table'), 'layout', {
        nativeEvent: { layout: { width: 390, height } },
    });
const focus = () => fire(screen.getByLabelText('Extra'), 'focus');
const offset = () => scrollTo.mock.lastCall?.[0].y ?? 0;

const field = <TextField label="Extra" value="" />;
const group = (
    <FieldGroup>
        {field}
        <Text>Results</Text>
    </FieldGroup>
);

const show = async (content, height) => {
    scrollTo.mockClear();
    render(<TableList table={NO_ROWS}>{content}</TableList>);
    await setHeight(height);
};

test.each([
    ['a field', field, 400, 186],
    ['a field and its results', group, 400, 366],
    ['the field, where its results do not fit', group, 200, 484],
])('the keyboard does not cover %s', async (_, content, roomLeft, scrolledTo) => {
    await show(content, 800);
    await focus();
    expect(offset()).toBe(0);
    await setHeight(roomLeft);
    expect(offset()).toBe(scrolledTo);
});

test('a field is lifted when the keyboard came before its focus', async () => {
    await show(group, 400);
    expect(offset()).toBe(0);
    await focus();
    expect(offset()).toBe(366);
});
