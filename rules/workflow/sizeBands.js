// The petition's ranges (Form 101, lines 18 to 20), counted from 0. These are the top of each but the last.
const CREDITOR_TOPS = [49, 99, 199, 999, 5000, 10_000, 25_000, 50_000, 100_000];
const MONEY_TOPS = [5e4, 1e5, 5e5, 1e6, 1e7, 5e7, 1e8, 5e8, 1e9, 1e10, 5e10].map((dollars) => dollars * 100);

const bandOf = (tops, value) => (value === null ? null : tops.filter((top) => value > top).length);

export const moneyBand = (cents) => bandOf(MONEY_TOPS, cents);

export const creditorBand = (debts) =>
  bandOf(CREDITOR_TOPS, new Set(debts.map(({ creditorName }) => creditorName.toLowerCase())).size || null);
