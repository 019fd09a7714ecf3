import { CURRENCIES } from '../constants/catalog';
import { currencySettings } from '../utils/currency';
import { REGION } from '../utils/locale';

export const firstSettings = () => {
    const local = [...CURRENCIES.values()].find(({ regions }) => regions.includes(REGION));
    const currency = local ?? CURRENCIES.get('USD');
    return {
        ...currencySettings(currency),
        hideCents: false,
        roundUpTen: false,
        motionEnabled: true,
        disclaimerAccepted: false,
    };
};
