import { useNavigation } from '@react-navigation/native';
import { LinkRow } from '../../components/controls/LinkRow';
import { Icon } from '../../components/display/Icon';
import { Card } from '../../components/frame/layout';
import { space } from '../../constants/theme';
import { offersAtRisk } from '../../engine';
import { offerRiskPhrase } from '../../utils/termsWording';
import { counted } from '../../utils/wording';
import { shortName } from './shortName';

/** The soonest offer that the plan leaves unpaid. Its debt's page has the cost and the advice. */
export const OfferNotice = ({ outlook: { household, active }, money }) => {
    const navigation = useNavigation();
    const [risk, ...later] = offersAtRisk(household, active);
    if (!risk) return null;
    const others = later.length > 0 ? `, and ${counted(later.length, 'later one')}` : '';
    return (
        <Card style={{ paddingVertical: space.sm }}>
            <LinkRow
                testID="missed offer"
                mark={<Icon name="hourglass-outline" tone="cost" />}
                label={`Your plan misses ${shortName(risk.debt)}’s offer${others}`}
                hint={offerRiskPhrase(risk, money)}
                onPress={() => navigation.navigate('DebtDetail', { debtId: risk.debt.id })}
            />
        </Card>
    );
};
