import { validValues } from "../../rules/fields/checkFields.js";
import { connectionFields } from "../../rules/integrations/providers.js";
import { notFound } from "../../rules/problems.js";
import { wholeList } from "../http/paging.js";
import { partnerAddress } from "../partners/partnerAccount.js";
import { listIntegrations, storeCredentials } from "./integrationSql.js";

/*
 * A feature names the partners that it talks to in `partners: { [provider]: hooks }`. The hooks are optional:
 * - `tryAccount(account)`: refuses credentials that the partner does not take.
 * - `afterConnecting(request)`: runs in the transaction that stores them.
 */
const partnersIn = (features) =>
  new Map(features.flatMap((feature) => Object.entries(feature.partners ?? {})));

async function firmIntegrations({ db, actor: { firmId }, settings, features }) {
  const stored = await listIntegrations(db, firmId);
  return [...partnersIn(features).keys()].map((provider) => ({
    firmId,
    provider,
    available: Boolean(settings.partners[provider]),
    connected: false,
    lastSyncAt: null,
    lastError: null,
    ...stored.find((integration) => integration.provider === provider),
  }));
}

async function checkedLogin({ features, settings, params: { provider }, body }) {
  const partner = partnersIn(features).get(provider);
  if (!partner) throw notFound("connection");
  const { connected, ...login } = validValues(connectionFields, body);
  if (!connected) return null;
  const url = partnerAddress(settings, provider);
  await partner.tryAccount?.({ url, ...login });
  return login;
}

async function saveConnection(request) {
  const { db, secrets, features, actor, params, prepared: login } = request;
  await storeCredentials(db, actor.firmId, params.provider, login && secrets.seal(JSON.stringify(login)));
  if (login) await partnersIn(features).get(params.provider).afterConnecting?.(request);
  return (await firmIntegrations(request)).find(({ provider }) => provider === params.provider);
}

export const integrationFeature = {
  routes: [
    {
      method: "get",
      path: "/integrations",
      handle: async (request) => wholeList(await firmIntegrations(request)),
    },
    {
      method: "put",
      path: "/integrations/:provider",
      permission: "manageIntegrations",
      prepare: checkedLogin,
      handle: saveConnection,
    },
  ],
};
