import { caseTitle } from "../../../../rules/cases/caseTitle";
import { useIsWide } from "../../hooks/useLayout";
import { useCaseDashboard, useOpenCase } from "../../hooks/useOpenCase";
import Page from "../common/Page";
import TopBar from "../common/TopBar";
import NotLoaded from "../sync/NotLoaded";

/**
 * The Page of one of a case's tabs. It waits until the case's records are on the device, unless it
 * `standsAlone`. `action` goes in the top bar, and `belowBar` stays fixed under it.
 */
export default function CasePage({ action, belowBar, standsAlone = false, ...page }) {
  const record = useOpenCase();
  const dashboard = useCaseDashboard();
  const bar = <TopBar title={caseTitle(record)} exit={useIsWide() ? undefined : "back"} action={action} />;
  if (!dashboard.isWhole && !standsAlone) {
    return (
      <Page bar={bar}>
        <NotLoaded state={dashboard} what="this part of the case" />
      </Page>
    );
  }
  return (
    <Page
      bar={
        <>
          {bar}
          {belowBar}
        </>
      }
      {...page}
    />
  );
}
