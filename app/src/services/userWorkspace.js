import { randomUUID } from "expo-crypto";
import { systemClock } from "../sync/systemClock";
import { openWorkspace } from "../sync/workspace";
import { openUserStorage, scopeOf } from "./userStorage";

/** The sync core, given this device's storage, tabs, clock and ids. */
export const openUserWorkspace = (account, options) =>
  openWorkspace({ ...openUserStorage(scopeOf(account)), clock: systemClock, newId: randomUUID, ...options });
