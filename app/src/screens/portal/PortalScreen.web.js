import { useEffect, useMemo, useState } from "react";
import { isHandedIn } from "../../../../rules/intake/intakeRequest";
import { questionnaire } from "../../../../rules/intake/questionnaire";
import Page from "../../components/common/Page";
import Skeleton from "../../components/common/Skeleton";
import ClosedPage from "../../components/portal/ClosedPage";
import FirmHeading from "../../components/portal/FirmHeading";
import PaperworkPage from "../../components/portal/PaperworkPage";
import QuestionsPage from "../../components/portal/QuestionsPage";
import ReviewPage from "../../components/portal/ReviewPage";
import ThanksPage from "../../components/portal/ThanksPage";
import { PortalContext, usePortal, usePortalValue } from "../../hooks/usePortal";
import { openPortal } from "../../services/portal/openPortal";

// A messaging app may take a sentence's full stop into the link.
const tokenInAddress = () => /^#([\w-]*)/.exec(window.location.hash)?.[1];

function useWindowEvent(type, listener) {
  useEffect(() => {
    window.addEventListener(type, listener);
    return () => window.removeEventListener(type, listener);
  });
}

function PageInView() {
  const { page, hasUnsent } = usePortal();
  const [ended, status, firmName] = [
    usePortalValue("ended"),
    usePortalValue("status"),
    usePortalValue("firmName"),
  ];
  if (ended) return <ClosedPage error={ended} firmName={firmName} hasUnsent={hasUnsent()} />;
  if (isHandedIn({ status })) return <ThanksPage />;
  const step = questionnaire.find(({ name }) => name === page);
  if (step) return <QuestionsPage key={page} step={step} />;
  return page === "review" ? <ReviewPage /> : <PaperworkPage />;
}

const placeToResume = ({ finishedSections }) =>
  questionnaire.find(({ name }) => !finishedSections.includes(name))?.name ?? "documents";

/** Pages are entries of the browser's history at one address, so that Back works and the link stays whole. */
function LoadedPortal({ portal }) {
  const [page, setPage] = useState(() => window.history.state?.page ?? placeToResume(portal.store.get()));
  useEffect(() => window.history.replaceState({ page }, ""), [page]);
  useEffect(() => void (document.title = `Questionnaire · ${portal.store.get().firmName}`), [portal]);
  useWindowEvent("popstate", ({ state }) => state?.page && setPage(state.page));
  useWindowEvent("online", portal.saver.saveNow);
  useWindowEvent("beforeunload", (event) => portal.hasUnsent() && event.preventDefault());

  const value = useMemo(() => {
    function goTo(next) {
      if (next !== page) window.history.pushState({ page: next }, "");
      setPage(next);
    }
    return { ...portal, page, goTo };
  }, [portal, page]);

  return (
    <PortalContext value={value}>
      <PageInView />
    </PortalContext>
  );
}

/** All that a client sees. It stands in the place of the staff's app, and knows of no session. */
export default function PortalScreen() {
  const [{ portal, error }, setOutcome] = useState({});
  useEffect(() => {
    openPortal(tokenInAddress()).then(
      (opened) => setOutcome({ portal: opened }),
      (refusal) => setOutcome({ error: refusal }),
    );
  }, []);
  // Opening a newer link in the same tab changes only the fragment.
  useWindowEvent("hashchange", () => window.location.reload());

  if (portal) return <LoadedPortal portal={portal} />;
  if (error) return <ClosedPage error={error} onRetry={() => window.location.reload()} />;
  return (
    <Page narrow bar={<FirmHeading />}>
      <Skeleton />
    </Page>
  );
}
