import { createContext, use } from "react";

export const SessionContext = createContext();

/** See services/session.js. */
export const useSession = () => use(SessionContext);

export const useUser = () => useSession().user;

/** See sync/workspace.js. */
export const useWorkspace = () => useSession().workspace;
