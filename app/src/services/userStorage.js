import { storageUnder } from "../sync/storedValues";
import { deviceStorage } from "./deviceStorage";
import { wipeViewedFiles, wipeWaitingFiles } from "./files/userFiles";
import { forgetSharedCopy, shareAmongTabs } from "./tabs";

// Everything of a user's is stored under "quittance/data/<server>/<user>/<firm>/".

const ROOT = "quittance/data/";
const SCOPE = /^(?:[^/]+\/){5}/;

const userPrefix = ({ server, user }) => `${ROOT}${encodeURIComponent(server)}/${user.id}/`;

export const scopeOf = (account) => `${userPrefix(account)}${account.user.firmId}/`;

export const openUserStorage = (scope) => shareAmongTabs(scope, storageUnder(deviceStorage, scope));

const removeUnder = async (prefix) => deviceStorage.remove(await deviceStorage.keys(prefix));

/** Removes what the server can give again. */
export const wipeCache = (scope) => Promise.all([removeUnder(`${scope}cache/`), wipeViewedFiles(scope)]);

export async function wipeDrafts(scope) {
  await forgetSharedCopy(scope, "drafts/");
  await removeUnder(`${scope}drafts/`);
}

export async function wipeEverything(scope) {
  await wipeCache(scope);
  await forgetSharedCopy(scope);
  await removeUnder(scope);
  await wipeWaitingFiles(scope);
}

/** At sign-in: other people's caches go and their unsent edits stay; a firm that this user has left goes whole. */
export async function clearWayFor(account) {
  const scopes = new Set((await deviceStorage.keys(ROOT)).flatMap((key) => SCOPE.exec(key) ?? []));
  scopes.delete(scopeOf(account));
  for (const scope of scopes)
    await (scope.startsWith(userPrefix(account)) ? wipeEverything(scope) : wipeCache(scope));
}
