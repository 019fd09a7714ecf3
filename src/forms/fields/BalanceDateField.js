import { DateField } from './DateField';

export const BalanceDateField = (props) => (
    <DateField label="Balance as of" hint="It includes every payment up to this day." {...props} />
);
