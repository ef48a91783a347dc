import { validValues } from "../../rules/fields/checkFields.js";
import { exportHeading, exportLine } from "../../rules/imports/caseColumns.js";
import { caseDefaultFields } from "../../rules/imports/caseDefaults.js";
import { identityKeys } from "../../rules/imports/incomingCase.js";
import { importSettings, importTally, readCaseFile } from "../../rules/imports/readCaseFile.js";
import { caseSources } from "../../rules/integrations/caseSources.js";
import { isEmpty } from "../../rules/patches.js";
import { blankSection, sectionId } from "../../rules/workflow/sectionKind.js";
import { newId, nextInstant } from "./memoryRecords.js";

function addCase({ records, actor: { firmId } }, { values, contact }) {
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

const connectionTo = (records, provider) =>
  records.table("integration").get(provider) ?? { provider, available: true, connected: false };

/** No tool stands behind these: any login connects, and a sync finds nothing new. */
function connectionRoutes(provider) {
  function handle({ records, body }) {
    const before = connectionTo(records, provider);
    const defaults = validValues(caseDefaultFields, { ...before, ...body });
    const after = {
      ...before,
      ...defaults,
      connected: body.connected ?? before.connected,
      lastSyncAt: nextInstant(),
    };
    records.table("integration").set(provider, after);
    return after;
  }
  const path = `/integrations/${provider}`;
  return [
    { method: "put", path, permission: "manageIntegrations", handle },
    { method: "post", path: `${path}/sync`, status: 202, permission: "manageIntegrations", handle },
  ];
}

const providers = Object.keys(caseSources);

export const memoryImports = {
  routes: [
    { method: "post", path: "/imports/cases", permission: "transferCases", handle: importCases },
    { method: "get", path: "/exports/cases", permission: "transferCases", handle: exportCases },
    {
      method: "get",
      path: "/integrations",
      handle: ({ records }) => ({
        items: providers.map((provider) => connectionTo(records, provider)),
        next: null,
      }),
    },
    ...providers.flatMap(connectionRoutes),
  ],
};
