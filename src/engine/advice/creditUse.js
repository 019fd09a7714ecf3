/** The whole percent of a credit limit that a balance uses. Something owed never reads as 0. */
export const percentOfLimit = (balance, creditLimit) =>
    Math.round((balance * 100) / creditLimit) || Number(balance > 0);
