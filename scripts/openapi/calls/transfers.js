import { CSV } from "../../../rules/csv/cells.js";
import { mapValues } from "../../../rules/fields/fieldTree.js";
import { caseColumns } from "../../../rules/imports/caseColumns.js";
import { caseDefaultFields } from "../../../rules/imports/caseDefaults.js";
import { caseSources } from "../../../rules/integrations/caseSources.js";
import { connectionFields, providers } from "../../../rules/integrations/providers.js";
import { answered, changed, entered, stored } from "../fieldSchemas.js";
import { csvProblems, notSetUp, partnerProblems } from "../problems.js";
import {
  among,
  arrayOf,
  count,
  eachOrNull,
  flag,
  id,
  instant,
  listOf,
  named,
  noted,
  object,
  orNull,
  text,
  together,
} from "../shapes.js";
import { caseValues } from "./cases.js";

const provider = among(Object.keys(providers));
const row = noted(count, "The row's number in a spreadsheet.");
const mapping = object(
  {},
  mapValues(caseColumns, ({ label }) => ({ title: label, ...orNull(text) })),
);

const Connection = together(
  object(
    {
      firmId: id,
      provider,
      available: noted(flag, "Whether the server's settings name this partner."),
      connected: flag,
      ...eachOrNull({ lastSyncAt: instant, lastError: text }),
    },
    { syncing: flag },
  ),
  changed(caseDefaultFields),
);

const ImportResult = object(
  { created: count, skipped: count, problems: arrayOf(object({ row, message: text })) },
  {
    columns: arrayOf(text),
    mapping: named("ColumnMapping"),
    lacking: noted(object({ chapter: count, district: count }), "How many rows have none of their own."),
    preview: arrayOf(together(object({ row }), caseValues)),
  },
);

const loginRefused = {
  422: {
    partner_login_refused: "The tool does not take the login.",
    partner_unavailable: "The tool gave no usable answer.",
    gateway_trouble: "The filing gateway does not take the login, or gave no usable answer.",
  },
};

export const transfers = {
  tag: "Connections, import and export",
  schemas: {
    Connection,
    ImportResult,
    ColumnMapping: noted(
      mapping,
      "The column that holds each field. Null leaves a field out, and one that is not named is found by its usual names.",
    ),
  },
  calls: {
    "GET /integrations": { summary: "List connections", gives: listOf(named("Connection")) },
    "PUT /integrations/:provider": {
      summary: "Connect or disconnect a partner",
      notes:
        "The login is stored encrypted, and never sent back. The defaults are for the tools that bring in cases.",
      params: { provider },
      body: entered({ ...connectionFields, ...caseDefaultFields }),
      gives: named("Connection"),
      problems: [notSetUp, loginRefused],
    },
    "POST /integrations/:provider/sync": {
      summary: "Start a sync",
      notes: "Defaults that are given are kept.",
      params: { provider: among(Object.keys(caseSources)) },
      body: changed(caseDefaultFields),
      gives: together(stored(caseDefaultFields), object({ syncing: flag })),
      problems: [partnerProblems],
    },
    "POST /imports/cases": {
      summary: "Import cases",
      notes: "A dry run adds nothing, and its answer also has `columns`, `mapping`, `lacking` and `preview`.",
      form: together(
        object({}, { dryRun: flag, mapping: named("ColumnMapping") }),
        answered(caseDefaultFields),
      ),
      gives: named("ImportResult"),
      problems: [csvProblems],
    },
    "GET /imports/progress": {
      summary: "Read the import progress",
      gives: object({ running: orNull(object({ done: count, total: count })) }),
    },
    "GET /exports/cases": { summary: "Export cases", sends: [CSV] },
  },
};
