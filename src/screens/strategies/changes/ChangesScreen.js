import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';
import { LinkRow } from '../../../components/controls/LinkRow';
import { Icon } from '../../../components/display/Icon';
import { Caption, Heading } from '../../../components/display/text';
import { Card, Divider, Lines } from '../../../components/frame/layout';
import { Screen } from '../../../components/frame/Screen';
import { space } from '../../../constants/theme';
import { planItems } from '../../../engine';
import { useListStyle } from '../../../hooks/useListStyle';
import {
    selectHousehold,
    selectMoney,
    selectPlan,
    selectProjection,
} from '../../../store/selectors';
import { projectionLine, shortfallLine } from '../planWording';
import { itemTitle, itemVerdict } from './itemWording';

const KINDS = {
    oneOff: {
        route: 'OneOff',
        icon: 'gift-outline',
        add: 'Add a one-off',
        hint: 'A tax refund or a bonus',
    },
    change: {
        route: 'BudgetChange',
        icon: 'trending-up-outline',
        add: 'Change the amount',
        hint: 'More or less, from a month on',
    },
    skip: {
        route: 'Skip',
        icon: 'pause-circle-outline',
        add: 'Skip a month',
        hint: 'Pay the bills, and no extra or rollover',
    },
};

const ROW = { paddingVertical: 10 };

const Item = ({ item, household, plan, projection, money, onOpen }) => {
    const { tone, text } = itemVerdict(item, { household, plan, projection }, money);
    return (
        <LinkRow
            testID="plan item"
            mark={<Icon name={KINDS[item.kind].icon} />}
            label={itemTitle(item, money)}
            hint={text}
            tone={tone}
            style={ROW}
            onPress={() => onOpen(KINDS[item.kind].route, { id: item.id })}
        />
    );
};

const ChangesScreen = ({ navigation }) => {
    const household = useSelector(selectHousehold);
    const plan = useSelector(selectPlan);
    const projection = useSelector(selectProjection);
    const money = useSelector(selectMoney);
    const items = planItems(household, plan);
    const shortfall = shortfallLine(projection, money);
    const open = (route, params) => navigation.navigate(route, params);
    const header = (
        <>
            <Card style={{ gap: space.xs, paddingVertical: space.sm }}>
                {Object.values(KINDS).map(({ route, icon, add, hint }) => (
                    <LinkRow
                        key={route}
                        mark={<Icon name={icon} />}
                        label={add}
                        hint={hint}
                        icon="add"
                        style={{ paddingVertical: space.xs }}
                        onPress={() => open(route)}
                    />
                ))}
            </Card>
            {items.length > 0 && (
                <Lines style={{ marginTop: space.lg }}>
                    <Heading>In your plan</Heading>
                    {household.debts.length > 0 && (
                        <Caption>{projectionLine(projection, money)}</Caption>
                    )}
                    {shortfall && <Caption $tone="cost">{shortfall}</Caption>}
                </Lines>
            )}
        </>
    );
    return (
        <Screen back title="Changes and one-offs">
            <FlatList
                data={items}
                renderItem={({ item }) => (
                    <Item {...{ item, household, plan, projection, money }} onOpen={open} />
                )}
                ListHeaderComponent={header}
                ItemSeparatorComponent={Divider}
                windowSize={3}
                contentContainerStyle={useListStyle({})}
            />
        </Screen>
    );
};

export default ChangesScreen;
