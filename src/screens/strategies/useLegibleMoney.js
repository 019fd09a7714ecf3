import { emsOf, LEAST_SIZE } from '../../components/Figure';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectSettings } from '../../store/selectors';
import { moneyFormatter } from '../../utils/money';

/** `money`, but without cents where they would make the `most` too small to read in its `room`. */
export const useLegibleMoney = (money, most, room) => {
    const settings = useVisibleSelector(selectSettings);
    return emsOf(money(most)) * LEAST_SIZE > room ? moneyFormatter(settings, true) : money;
};
