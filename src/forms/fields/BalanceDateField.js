import { DateField } from './DateField';

export const BalanceDateField = (props) => (
    <DateField label="Balance as of" hint="The day that this balance was true" {...props} />
);
