import pLimit from "p-limit";
import { sameValue } from "../../../rules/patches";
import { createStore } from "../utils/store";
import { accountCalls } from "./api/accountCalls";
import { createApi } from "./api/createApi";
import { transport } from "./api/transport";
import { deviceStorage } from "./deviceStorage";
import { defaultServer, onChangedElsewhere } from "./host";
import { makePasswordCheck, passesCheck } from "./passwordCheck";
import { isPortalPage } from "./portal/portalPage";
import { secretStore } from "./secretStore";
import { clearWayFor, scopeOf, wipeCache, wipeDrafts, wipeEverything } from "./userStorage";
import { openUserWorkspace } from "./userWorkspace";

const ACCOUNT_KEY = "quittance/account";
const TOKEN_NAME = "quittance.token";

/**
 * Who is using the app: `{ isRestored, server, user, passwordCheck, token, api, workspace, notice }`. After a
 * session has ended, `user` stays without a `token`, for the read-only offer at Sign-in.
 */
export const sessionStore = createStore({ isRestored: false, server: defaultServer });

const session = sessionStore.get;
const inTurn = pLimit(1);

export const visitorApi = (server = session().server) => createApi({ server, transport });

const keepAccount = ({ server, user, passwordCheck }) =>
  deviceStorage.set(ACCOUNT_KEY, JSON.stringify({ server, user, passwordCheck }));

async function become({ server, user, passwordCheck }, { token, readOnly = false, notice } = {}) {
  await session().workspace?.close();
  const api = createApi({ server, token, transport, onSessionEnd: (problem) => endSession(token, problem) });
  const account = { server, user, passwordCheck };
  const currentUser = () => (session().user?.id === user.id ? session().user : user);
  const workspace =
    user?.firmId && (token || readOnly)
      ? await openUserWorkspace(account, { api, currentUser, readOnly })
      : undefined;
  sessionStore.set({ isRestored: true, ...account, token, api, workspace, notice });
}

const endSession = (token, { code, detail }) =>
  inTurn(async () => {
    const ended = session();
    if (!token || ended.token !== token) return;
    const wasRemoved = code === "membership_ended";
    await become(wasRemoved ? { server: ended.server } : ended, { notice: detail });
    if (wasRemoved) await wipeEverything(scopeOf(ended));
    await secretStore.remove(TOKEN_NAME);
    await keepAccount(session());
  });

export const restoreSession = () =>
  inTurn(async () => {
    const stored = await deviceStorage
      .get(ACCOUNT_KEY)
      .then(JSON.parse)
      .catch(() => null);
    const account = { server: defaultServer, ...stored };
    // The token is stored with its user's id, so that it is never used for another's edits.
    const [userId, storedToken] = (await secretStore.get(TOKEN_NAME))?.split(" ") ?? [];
    const token = account.user && account.user.id === userId ? storedToken : undefined;
    const isSame =
      session().isRestored && token === session().token && account.user?.firmId === session().user?.firmId;
    if (isSame) sessionStore.set({ ...session(), ...account });
    else await become(account, { token });
  });

if (!isPortalPage) onChangedElsewhere([ACCOUNT_KEY, TOKEN_NAME], restoreSession);

const amendAccount = (userId, changes) =>
  inTurn(async () => {
    if (session().user?.id !== userId) return;
    const amended = { ...session(), ...changes };
    if (amended.user.firmId === session().user.firmId) sessionStore.set(amended);
    else await become(amended, { token: amended.token });
    await keepAccount(amended);
  });

export const rememberPassword = async (userId, password) =>
  amendAccount(userId, { passwordCheck: await makePasswordCheck(password) });

/** Starts the session that the server just gave out. `password` is the one that was typed, if any. */
export async function beginSession({ token, user }, password) {
  await inTurn(async () => {
    const last = session();
    const account = {
      server: last.server,
      user,
      passwordCheck: last.user?.id === user.id ? last.passwordCheck : undefined,
    };
    await clearWayFor(account);
    await keepAccount(account);
    await secretStore.set(TOKEN_NAME, `${user.id} ${token}`);
    await become(account, { token });
  });
  if (password) await rememberPassword(user.id, password);
}

/** Picks up a new name, role or firm. */
export async function refreshUser() {
  const user = await accountCalls.readProfile(session().api);
  if (!sameValue(user, session().user)) await amendAccount(user.id, { user });
}

export const signOut = ({ keepUnsent = false } = {}) =>
  inTurn(async () => {
    const leaving = session();
    const scope = scopeOf(leaving);
    // With no connection the token is only forgotten, and the server lets it lapse.
    if (leaving.token) accountCalls.signOut(leaving.api).catch(() => {});
    await secretStore.remove(TOKEN_NAME);
    await keepAccount({ server: leaving.server });
    await leaving.workspace?.close();
    await (keepUnsent ? Promise.all([wipeCache(scope), wipeDrafts(scope)]) : wipeEverything(scope));
    await become({ server: leaving.server });
  });

export async function knowsLogin({ email, password }) {
  const { user, passwordCheck } = session();
  return (
    Boolean(user?.firmId && passwordCheck) && user.email === email && passesCheck(password, passwordCheck)
  );
}

export const setReadOnly = (readOnly) => inTurn(() => become(session(), { readOnly }));

export const chooseServer = (server) =>
  inTurn(async () => {
    if (server === session().server) return;
    await keepAccount({ server });
    await become({ server });
  });
