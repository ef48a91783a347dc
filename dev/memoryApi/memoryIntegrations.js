import { validValues } from "../../rules/fields/checkFields.js";
import { mapValues } from "../../rules/fields/fieldTree.js";
import { caseDefaultFields } from "../../rules/imports/caseDefaults.js";
import { identityKeys, identityOf, incomingCase } from "../../rules/imports/incomingCase.js";
import { bringsCases } from "../../rules/integrations/caseSources.js";
import { connectionFields, connectionGap, providers } from "../../rules/integrations/providers.js";
import { invalid, notFound } from "../../rules/problems.js";
import { sampleContacts, sampleMatters } from "../sampleFirm/samplePartnerRecords.js";
import { addCase } from "./memoryImports.js";
import { nextInstant } from "./memoryRecords.js";

const ONE = "/integrations/:provider";
const PARTNER_RECORDS = { practice: sampleMatters, crm: sampleContacts };

/** The bureau and the court are connected from the start, so that a test can use them at once. */
const connectionTo = ({ records, actor }, provider) =>
  records.table("integration").get(provider) ?? {
    firmId: actor.firmId,
    provider,
    available: true,
    connected: !bringsCases(provider),
    lastSyncAt: null,
    lastError: null,
  };

export function checkConnected(request, provider) {
  const gap = connectionGap(connectionTo(request, provider));
  if (gap) throw invalid({ provider: gap }, "partner_not_connected");
}

function update(request, changes) {
  const connection = { ...connectionTo(request, request.params.provider), ...changes };
  request.records.table("integration").set(connection.provider, connection);
  return connection;
}

/** Takes in each of the stand-in tool's records once, unless the firm has a case of that name. */
function sync(request) {
  const { records, params, body } = request;
  const defaults = validValues(caseDefaultFields, { ...connectionTo(request, params.provider), ...body });
  const taken = records.table("partner records");
  const known = records.list("case").flatMap(identityKeys);
  let lastError = null;
  for (const { id, name, address, ...fields } of PARTNER_RECORDS[params.provider]) {
    if (taken.has(id)) continue;
    const texts = mapValues({ debtorName: name, ...fields, ...address }, (value) => String(value ?? ""));
    const { faults, ...incoming } = incomingCase(texts, defaults);
    if (incoming.values) {
      if (!known.includes(identityOf(incoming.values).byName)) addCase(request, incoming);
      taken.set(id, true);
    } else {
      lastError = faults.join(" ");
    }
  }
  return update(request, { ...defaults, lastError, lastSyncAt: nextInstant() });
}

/** Any login connects. */
function saveConnection(request) {
  const { provider } = request.params;
  if (!Object.hasOwn(providers, provider)) throw notFound("connection");
  const { connected } = validValues(connectionFields, request.body);
  if (connected && bringsCases(provider)) sync(request);
  return update(request, { connected });
}

function syncNow(request) {
  if (!bringsCases(request.params.provider)) throw notFound("connection");
  checkConnected(request, request.params.provider);
  return sync(request);
}

const list = (request) => ({
  items: Object.keys(providers).map((provider) => connectionTo(request, provider)),
  next: null,
});

export const memoryIntegrations = {
  routes: [
    { method: "get", path: "/integrations", handle: list },
    { method: "put", path: ONE, permission: "manageIntegrations", handle: saveConnection },
    { method: "post", path: `${ONE}/sync`, status: 202, permission: "manageIntegrations", handle: syncNow },
  ],
};
