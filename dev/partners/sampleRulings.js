// Sample data: what the stand-in courts answer. `count` is how many filings the court has had.

export const sampleRulings = {
  accept(count) {
    const filedAt = new Date().toISOString();
    return {
      status: "accepted",
      caseNumber: `${filedAt.slice(2, 4)}-${20_400 + count}`,
      receiptNumber: `A${48_210_000 + count}`,
      filedAt,
    };
  },
  reject: () => ({
    status: "rejected",
    message: "The debtor's signature is missing from page 6 of the petition.",
  }),
};
