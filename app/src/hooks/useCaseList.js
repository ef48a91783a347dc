import { useEffect, useMemo, useRef, useState } from "react";
import { findCases } from "../../../rules/cases/caseSearch";
import { sharedWork } from "../../../rules/sharedWork";
import { casePageRead } from "../sync/reads/caseReads";
import { useReadState, useWhileVisible } from "./useRead";
import { useWorkspace } from "./useSession";
import { useRecords } from "./useSynced";

const TYPING_PAUSE = 200;
const ROWS_AHEAD = 25;

const ordered = sharedWork((cases) => findCases(cases, {}));

/** The cached cases that fit the filters, at once, while the server's pages arrive just ahead of the scrolling. */
export function useCaseList({ q, chapter, status }) {
  const workspace = useWorkspace();
  const filters = useMemo(() => ({ q: q.trim() || undefined, chapter, status }), [q, chapter, status]);
  const everyCase = ordered(useRecords("case"));
  const cases = useMemo(
    () => (Object.values(filters).some(Boolean) ? findCases(everyCase, filters) : everyCase),
    [everyCase, filters],
  );

  const [askedFilters, setAskedFilters] = useState(filters);
  const lastRowSeen = useRef(0);
  useEffect(() => {
    lastRowSeen.current = 0;
    const timer = setTimeout(() => setAskedFilters(filters), filters.q ? TYPING_PAUSE : 0);
    return () => clearTimeout(timer);
  }, [filters]);

  /** Fetches the pages up to the rows in view that were never fetched, and revalidates those in view if asked. */
  async function fetchPages(revalidates) {
    let page;
    do {
      const read = casePageRead(askedFilters, page);
      const known = workspace.summaryOf(read);
      const isInView = known?.count > lastRowSeen.current - ROWS_AHEAD;
      if (!known || (revalidates && isInView)) await workspace.refresh(read);
      page = workspace.summaryOf(read);
    } while (page?.next && page.count <= lastRowSeen.current + ROWS_AHEAD);
  }

  useWhileVisible(() => fetchPages(true), askedFilters);

  function onRowSeen(place) {
    lastRowSeen.current = place;
    fetchPages(false);
  }

  return { cases, onRowSeen, firstPage: useReadState(casePageRead(filters)) };
}
