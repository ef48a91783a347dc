/** Gives one of the filed cases a receipt, as if it had been filed by hand and recorded here. */
export async function seedFiling({ attorney, caseIds: { lindqvist } }) {
  const path = `/cases/${lindqvist}`;
  const { version, caseNumber, petitionDate } = await attorney.get(path);
  await attorney.post(`${path}/undo-filed`, { version });
  await attorney.post(`${path}/filing/record`, {
    filed: true,
    caseNumber,
    petitionDate,
    receiptNumber: "A48190277",
  });
}
