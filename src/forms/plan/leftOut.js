import { debtAmended, together } from '../../store/actions';

export const leftOutSet = ({ id }, leftOut) => debtAmended({ debtId: id, leftOut });

export const broughtIn = (debts) => together(debts.map((debt) => leftOutSet(debt, false)));
