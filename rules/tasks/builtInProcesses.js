const from = (anchor) => (offsetDays, title, debtorKind) => ({ title, anchor, offsetDays, debtorKind });
const start = from("start");
const petition = from("petitionDate");
const meeting = from("first341Date");

const everyChapter = [
  start(1, "Run the conflict check and give the notices"),
  start(3, "Sign the fee contract"),
  start(3, "Send the questionnaire"),
  start(7, "Pull the credit report"),
  start(14, "Collect the documents"),
  start(21, "Confirm credit counseling", "individual"),
  start(24, "Finish the workflow"),
  start(27, "Attorney review"),
  start(30, "Sign and file, with the creditor matrix"),
  petition(7, "Record the 341 date and the trustee"),
  petition(10, "File any remaining papers"),
  meeting(-3, "Prepare the client for the 341 meeting"),
];

const byChapter = {
  7: [
    meeting(-14, "Send the trustee's documents"),
    meeting(21, "Carry out the statement of intention", "individual"),
    meeting(30, "Confirm the debtor education course", "individual"),
    meeting(45, "File any reaffirmation agreements", "individual"),
    meeting(75, "Check for the discharge", "individual"),
  ],
  11: [
    start(24, "List the 20 largest unsecured creditors"),
    start(27, "Draft the first-day motions"),
    petition(3, "Open the new bank accounts"),
    petition(7, "Apply to employ counsel"),
    petition(21, "File the first monthly report"),
    petition(60, "Draft the plan"),
  ],
  13: [
    start(26, "Draft the plan"),
    petition(10, "File and serve the plan"),
    petition(23, "Confirm the first plan payment"),
    petition(77, "Review the claims"),
    meeting(-14, "Send the trustee's documents and past returns"),
    meeting(14, "Answer any plan objections"),
    meeting(60, "Confirm the debtor education course"),
  ],
};

/** See processes.js. The offsets are working targets, set ahead of the legal dates. */
export const builtInProcesses = Object.entries(byChapter).map(([chapter, tasks]) => ({
  id: `chapter-${chapter}-process`,
  name: `Standard Chapter ${chapter} process`,
  chapters: [Number(chapter)],
  tasks: [...everyChapter, ...tasks],
}));
