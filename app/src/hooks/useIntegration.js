import { integrationsRead } from "../sync/reads/firmReads";
import { useRead } from "./useRead";

/** The firm's connection to a partner, `{ available, connected, lastSyncAt, lastError }`, once it is known. */
export const useIntegration = (provider) =>
  useRead(integrationsRead).summary?.items.find((item) => item.provider === provider);
