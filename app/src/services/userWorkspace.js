import { randomUUID } from "expo-crypto";
import { systemClock } from "../sync/systemClock";
import { openWorkspace } from "../sync/workspace";
import { withUserFiles } from "./files/userFiles";
import { openUserStorage, scopeOf } from "./userStorage";

/** The sync core, given this device's storage, files, tabs, clock and ids. */
export const openUserWorkspace = (account, options) =>
  withUserFiles(scopeOf(account), options.api, (api) =>
    openWorkspace({
      ...openUserStorage(scopeOf(account)),
      clock: systemClock,
      newId: randomUUID,
      ...options,
      api,
    }),
  );
