import pLimit from "p-limit";
import { limits } from "../../../rules/limits.js";
import { recentCasesRead } from "./reads/caseReads.js";

const UNREPORTED = { key: "unreported-opens", group: "home" };

/** The cases that I opened last. Opens count here at once, and are told to the server, in order, when they can be. */
export function createRecentCases({ cache, reader, connection, isOnServer }) {
  const inTurn = pLimit(1);
  const idsIn = ({ key }) => cache.summary(key)?.ids ?? [];
  const latest = (ids) => [...new Set(ids)].slice(0, limits.recentCases);

  async function report() {
    const unreported = cache.summary(UNREPORTED.key);
    const ids = idsIn(UNREPORTED);
    if (!ids.length || !connection.isOnline()) return;
    const reportable = ids.filter(isOnServer);
    for (const id of [...reportable].reverse()) {
      await connection.send({ method: "POST", path: `/cases/${id}/open` }).catch((error) => {
        if (error.status !== 404) throw error;
      });
    }
    await reader.refresh(recentCasesRead, { afresh: true });
    const isAllTold = reportable.length === ids.length && cache.summary(UNREPORTED.key) === unreported;
    if (isAllTold && connection.isOnline() && !reader.errorOf(recentCasesRead))
      cache.putSummary(UNREPORTED, { ids: [] });
  }

  const reportOpens = () => inTurn(report).catch(() => {});

  return {
    reportOpens,
    ids: () => latest([...idsIn(UNREPORTED), ...idsIn(recentCasesRead)]),
    open(caseId) {
      cache.putSummary(UNREPORTED, { ids: latest([caseId, ...idsIn(UNREPORTED)]) });
      return reportOpens();
    },
  };
}
