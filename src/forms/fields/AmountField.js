import { memo } from 'react';
import { useSelector } from 'react-redux';
import { selectSettings } from '../../store/selectors';
import { currencySign } from '../../utils/money';
import { TextField } from './TextField';

/** A TextField for money: the decimal keypad, and the symbol where the user's amounts have it. */
export const AmountField = memo(function AmountField(props) {
    const { symbol, onLeft } = currencySign(useSelector(selectSettings));
    return <TextField inputMode="decimal" unit={symbol} unitOnLeft={onLeft} {...props} />;
});
