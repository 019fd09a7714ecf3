import { useSelector } from 'react-redux';
import { Card } from '../../components/frame/layout';
import { LinkRow } from '../../components/controls/LinkRow';
import { Page, Screen } from '../../components/frame/Screen';
import { Caption } from '../../components/display/text';
import { CURRENCIES } from '../../constants/catalog';
import { useSave } from '../../components/messages/useSave';
import { settingsChanged } from '../../store/actions';
import { selectSettings } from '../../store/selectors';
import { currencyLabel, currencySettings } from '../../utils/currency';

const CurrencyScreen = ({ navigation }) => {
    const { currencyCode } = useSelector(selectSettings);
    const save = useSave();
    const choose = async (currency) => {
        if (await save(settingsChanged(currencySettings(currency)))) navigation.popTo('Tabs');
    };
    return (
        <Screen title="Currency" back>
            <Page>
                <Caption>This changes the symbol. No amount is converted.</Caption>
                <Card role="radiogroup" aria-label="Currency">
                    {[...CURRENCIES.values()].map((currency) => (
                        <LinkRow
                            key={currency.code}
                            role="radio"
                            aria-checked={currency.code === currencyCode}
                            label={currency.name}
                            hint={currencyLabel(currencySettings(currency))}
                            icon={currency.code === currencyCode ? 'checkmark-circle' : null}
                            onPress={() => choose(currency)}
                        />
                    ))}
                </Card>
            </Page>
        </Screen>
    );
};

export default CurrencyScreen;
