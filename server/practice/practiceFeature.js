import { validValues } from "../../rules/fields/checkFields.js";
import { mapValues } from "../../rules/fields/fieldTree.js";
import { caseDefaultFields } from "../../rules/imports/caseDefaults.js";
import { identityKeys } from "../../rules/imports/incomingCase.js";
import { bringsCases, caseSources } from "../../rules/integrations/caseSources.js";
import { invalid, notFound } from "../../rules/problems.js";
import { partnerAccount } from "../partners/partnerAccount.js";
import { fetchPage, SyncHalted } from "./practiceProtocol.js";
import { findSyncSettings, markDeleted, storeDefaults } from "./practiceSql.js";
import { askForSync, syncJobs } from "./syncJobs.js";

// Shorter than the app waits, so that the admin hears whose fault it was.
const TIME_TO_TRY = 10_000;

const tryAccount = (provider) => (account) =>
  fetchPage(account, provider, { limit: 1, timeout: TIME_TO_TRY }).catch((error) => {
    if (!(error instanceof SyncHalted)) throw error;
    throw error.isLogin
      ? invalid({ password: error.message }, "partner_login_refused")
      : invalid({ provider: `${error.message} Try again later.` }, "partner_unavailable");
  });

/** Stores those of the defaults that the request names, and asks for a sync. */
async function startSync(request) {
  const { db, actor, params, body } = request;
  const source = { firmId: actor.firmId, provider: params.provider };
  const defaults = validValues(caseDefaultFields, { ...(await findSyncSettings(db, source)), ...body });
  await storeDefaults(db, source, defaults);
  await askForSync(request, source);
  return { ...defaults, syncing: true };
}

/** Practice-management and client-management tools. They speak one protocol. */
export const practiceFeature = {
  routes: [
    {
      method: "post",
      path: "/integrations/:provider/sync",
      permission: "manageIntegrations",
      status: 202,
      async handle(request) {
        if (!bringsCases(request.params.provider)) throw notFound("connection");
        await partnerAccount(request, request.actor.firmId, request.params.provider);
        return startSync(request);
      },
    },
  ],
  jobs: syncJobs,
  partners: mapValues(caseSources, (_, provider) => ({
    tryAccount: tryAccount(provider),
    afterConnecting: startSync,
  })),
  beforeCaseDeleted: ({ db, actor, secrets }, record) =>
    markDeleted(
      db,
      actor.firmId,
      record.id,
      identityKeys(record).map((key) => secrets.fingerprint(key)),
    ),
};
