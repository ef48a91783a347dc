import { exportHeading, exportLine } from "../../rules/imports/caseColumns.js";
import { identityKeys } from "../../rules/imports/incomingCase.js";
import { importSettings, importTally, readCaseFile } from "../../rules/imports/readCaseFile.js";
import { isEmpty } from "../../rules/patches.js";
import { blankSection, sectionId } from "../../rules/workflow/sectionKind.js";
import { newId } from "./memoryRecords.js";

export function addCase({ records, actor: { firmId } }, { values, contact }) {
  const added = records.write("case", "create", null, { ...values, id: newId(), firmId, workflowStep: 0 });
  const id = sectionId(added.id, "debtor");
  if (!isEmpty(contact))
    records
      .table("section")
      .set(id, { ...blankSection(id), payload: contact, version: 1, updatedAt: added.updatedAt });
}

function importCases(request) {
  const { records, body } = request;
  const settings = importSettings(body);
  const { cases, ...read } = readCaseFile(Uint8Array.from(body.file.bytes), settings);
  const { tally, sift } = importTally(new Set(records.list("case").flatMap(identityKeys)));
  for (const incoming of sift(cases)) if (!settings.dryRun) addCase(request, incoming);
  return { ...tally, ...read };
}

function exportCases({ records }) {
  const contactOf = ({ id }) => records.table("section").get(sectionId(id, "debtor"))?.payload;
  const lines = records.list("case").map((record) => exportLine({ ...contactOf(record), ...record }));
  return [...new TextEncoder().encode(exportHeading + lines.join(""))];
}

export const memoryImports = {
  routes: [
    { method: "post", path: "/imports/cases", permission: "transferCases", handle: importCases },
    { method: "get", path: "/exports/cases", permission: "transferCases", handle: exportCases },
  ],
};
