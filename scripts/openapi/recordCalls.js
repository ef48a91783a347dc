import { caseRecordsQuery } from "../../rules/records/listQuery.js";
import { capitalised } from "../../rules/text.js";
import { changed, entered, fromZod, withOwnId, withVersion } from "./fieldSchemas.js";
import { caseGone, idTaken } from "./problems.js";
import { count, id, instant, listOf, named, noted, object, text } from "./shapes.js";

// The counterparts of server/records/recordRoutes.js.

export const stamp = { version: count, createdAt: instant, updatedAt: instant, updatedByName: text };

export const versioned = object({ id, ...stamp });

export const versionQuery = object({}, { version: noted(count, "Deletes only this version.") });

/** The four calls of a kind of record. The second argument adds to the descriptions of its writes. */
export function recordCalls({ name, noun, collection, fields }, { create, save, remove } = {}) {
  const [gives, one] = [named(capitalised(name)), `${/^[aeiou]/.test(noun) ? "an" : "a"} ${noun}`];
  const linking = fields.caseId ? [caseGone] : [];
  return {
    [`POST /${collection}`]: {
      summary: `Create ${one}`,
      body: withOwnId(entered(fields)),
      gives,
      ...create,
      problems: [idTaken, ...linking, ...(create?.problems ?? [])],
    },
    [`GET /${collection}/:id`]: { summary: `Read ${one}`, gives },
    [`PUT /${collection}/:id`]: {
      summary: `Save ${one}`,
      body: withVersion(changed(fields)),
      gives,
      problems: fields.caseId?.fixed ? [] : linking,
      ...save,
    },
    [`DELETE /${collection}/:id`]: { summary: `Delete ${one}`, query: versionQuery, ...remove },
  };
}

export const listCall = ({ name, collection }) => ({
  [`GET /${collection}`]: {
    summary: `List ${collection}`,
    notes: "One case's or the whole firm's, oldest first.",
    query: fromZod(caseRecordsQuery.schema),
    gives: listOf(named(capitalised(name))),
  },
});
