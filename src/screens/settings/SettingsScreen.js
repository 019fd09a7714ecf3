import { EraseButton } from '../../components/controls/EraseButton';
import { Card, Divider } from '../../components/frame/layout';
import { LinkRow } from '../../components/controls/LinkRow';
import { Page, Screen } from '../../components/frame/Screen';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { useSave } from '../../components/messages/useSave';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { settingsChanged } from '../../store/actions';
import { selectSettings } from '../../store/selectors';
import { currencyLabel, hasCents } from '../../utils/currency';

const SWITCHES = [
    { key: 'hideCents', label: 'Hide cents', hint: 'For display only. Every sum stays exact.' },
    {
        key: 'roundUpTen',
        label: 'Round payments up',
        hint: 'To the next 10. Plans use the rounded payment, but not for bills on autopay.',
    },
    {
        key: 'motionEnabled',
        label: 'Ambient motion',
        hint: 'Moving backgrounds and badges. They stay still while your device asks for less motion.',
    },
];

const NO_CENTS = { value: true, disabled: true, hint: 'This currency has no cents.' };

const SettingsScreen = ({ navigation }) => {
    const settings = useVisibleSelector(selectSettings);
    const save = useSave();
    return (
        <Screen title="Settings">
            <Page overTabs>
                <Card>
                    <LinkRow
                        label="Currency"
                        hint={currencyLabel(settings)}
                        onPress={() => navigation.navigate('Currency')}
                    />
                    <Divider />
                    {SWITCHES.map(({ key, ...words }) => (
                        <SwitchRow
                            key={key}
                            {...words}
                            value={settings[key]}
                            onChange={(value) => save(settingsChanged({ [key]: value }))}
                            {...(key === 'hideCents' && !hasCents(settings) && NO_CENTS)}
                        />
                    ))}
                </Card>
                <Card>
                    <LinkRow
                        label="About"
                        hint="What this app is, and where your data lives"
                        onPress={() => navigation.navigate('About')}
                    />
                </Card>
                <EraseButton />
            </Page>
        </Screen>
    );
};

export default SettingsScreen;
