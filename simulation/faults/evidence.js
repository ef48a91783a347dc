import { recordKinds } from "../../rules/records/recordKinds.js";
import { editKinds } from "./editKinds.js";

const kinds = editKinds.map(({ kind }) => recordKinds[kind]);

const byId = (recordsOf) =>
  Object.fromEntries(
    kinds.flatMap((kind) =>
      recordsOf(kind).map((record) => [
        record.id,
        { id: record.id, version: record.version, ...kind.valuesOf(record) },
      ]),
    ),
  );

export const caseIdsOn = async (client) => (await client.get("/cases")).items.map(({ id }) => id);

export async function writesIn(client, caseId) {
  const { items } = await client.get(`/cases/${caseId}/history?limit=200`);
  return items.filter((write) => kinds.some(({ name }) => name === write.kind)).reverse();
}

export async function recordsOn(client, caseIds) {
  const dashboards = await Promise.all(caseIds.map((id) => client.get(`/cases/${id}/dashboard`)));
  return byId(({ name, collection }) =>
    dashboards.flatMap((dashboard) => dashboard[collection] ?? dashboard[name]),
  );
}

export const recordsShownBy = ({ workspace }) => byId(({ name }) => workspace.list(name));
