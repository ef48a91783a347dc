import { csvForm } from "../csvForm.js";
import { partnerLogin } from "../partners/partnerLogin.js";

const checklist = `Kind,Title,Due,For,Document type
Task,Run the conflict check,1 day after start,,
Task,Send the welcome letter and questionnaire,2 days after start,,
Task,Check the county docket for garnishments,5 days after start,,
Task,Confirm credit counseling,3 weeks after start,Individual,
Task,Hold the signing meeting,2 days before petition,,
Task,Send the notice of filing to garnishing creditors,0 days after petition,,
Task,Send the trustee's documents,14 days before 341 meeting,,
Task,Rehearse the 341 meeting with the client,3 days before 341 meeting,,
Task,Send the closing letter,75 days after 341 meeting,,
Document,Signed intake sheet,,,Other
Document,Retirement account statements,,,Bank
`;

const formerCases =
  "Client,Chapter,Court,Case No.,Status\nWalter Amundsen,Ch. 7,N.D. Ill.,19-20417,Discharged\n";

async function syncFinished(admin) {
  while ((await admin.get("/integrations")).items.some(({ syncing }) => syncing))
    await new Promise((resolve) => setTimeout(resolve, 25));
}

export async function seedFirmSettings({ admin }) {
  const [{ id, version }] = await Promise.all([
    admin.post("/imports/processes", csvForm(admin, checklist, {}, "Reed & Bell consumer checklist.csv")),
    // It adds nothing, and shows the tests that try every route how an import is called.
    admin.post(
      "/imports/cases",
      csvForm(admin, formerCases, { dryRun: "true", mapping: "{}", defaultChapter: "7" }),
    ),
  ]);
  await admin.put(`/processes/${id}`, { version, chapter: 7 });
  await admin.put("/integrations/practice", {
    connected: true,
    ...partnerLogin,
    defaultChapter: 7,
    defaultDistrict: "ilnb",
  });
  await syncFinished(admin);
}
