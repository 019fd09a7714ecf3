export const NOT_ADVICE =
    'Debt Ladder is a planning tool, not financial advice. Its projections are arithmetic on the figures you enter, so your lender’s own figures may differ.';

export const STAYS_ON_DEVICE =
    'No data leaves this device. There is no account, no bank connection, and no analytics, advertising or crash reporting.';

export const NO_BACKUP =
    'There is no backup. If you remove the app, erase its data or lose this device, your debts and payments go with it.';
