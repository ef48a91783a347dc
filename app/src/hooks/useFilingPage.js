import { useEffect, useRef } from "react";
import { caseObstacle } from "../../../rules/filing/filingRules";
import { may } from "../../../rules/permissions";
import { useCaseDashboard, useOpenCase } from "./useOpenCase";
import { useUser } from "./useSession";

/** Whether the page `offersFiling`, and a `scrollRef` that returns it to the top, where news of the filing shows. */
export function useFilingPage() {
  const caseRecord = useOpenCase();
  const { id, status } = useCaseDashboard().summary?.filing ?? {};
  const scrollRef = useRef();
  useEffect(() => void scrollRef.current?.scrollTo({ y: 0 }), [id, status]);
  const offersFiling = may(useUser(), "fileCase") && !caseObstacle(caseRecord) && !caseRecord.filingPending;
  return { scrollRef, offersFiling };
}
