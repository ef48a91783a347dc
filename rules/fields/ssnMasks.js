// Outside an unsent edit an SSN is a mask: its last four digits, and how many times it has been entered. The count
// makes a new number differ from the old one even when both end alike.

const MASK = /^•••-••-(\d{4}) #\d+$/;

export const ssnMask = (last4, timesEntered) => `•••-••-${last4} #${timesEntered}`;

export const isSsnMask = (value) => typeof value === "string" && MASK.test(value);

export const lastFourOf = (ssnOrMask) => MASK.exec(ssnOrMask)?.[1] ?? ssnOrMask.slice(-4);

export const hiddenSsn = (ssnOrMask) => `•••-••-${lastFourOf(ssnOrMask)}`;
