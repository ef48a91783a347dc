import { useState } from "react";
import { isSameCaseNumber } from "../../../../rules/cases/caseNumbers";
import { wasFiled } from "../../../../rules/cases/caseStatus";
import { may } from "../../../../rules/permissions";
import { colors } from "../../constants/theme";
import { useCaseDashboard, useOpenCase } from "../../hooks/useOpenCase";
import { useUser } from "../../hooks/useSession";
import { useIsOnline } from "../../hooks/useSynced";
import { clockTime, dayInWords, dotted, whenInSentence } from "../../utils/when";
import AwaitingPartner from "../cases/AwaitingPartner";
import Notice from "../common/Notice";
import TextLink from "../common/TextLink";
import Words from "../common/Words";
import DocketDialog from "./DocketDialog";
import FilingReceipt from "./FilingReceipt";

function Pending({ filing: { requestedByName, requestedAt, message } }) {
  const maySettle = may(useUser(), "fileCase");
  const isOnline = useIsOnline();
  const [isSettling, setSettling] = useState(false);
  return (
    <AwaitingPartner
      title="Filing pending"
      text={`${requestedByName} confirmed it ${whenInSentence(requestedAt)}. Quittance keeps asking for the court's answer, and never sends it twice.`}
    >
      {message && <Notice tone="amber" text={message} />}
      {maySettle && (
        <TextLink
          label="Record what the docket shows"
          disabled={!isOnline}
          onPress={() => setSettling(true)}
          style={{ marginVertical: -8 }}
        />
      )}
      {isSettling && <DocketDialog onClose={() => setSettling(false)} />}
    </AwaitingPartner>
  );
}

function Rejected({ filing: { settledBy, settledAt, message }, isReady }) {
  const isByCourt = settledBy === "court";
  return (
    <Notice
      tone={settledBy === "attorney" ? "amber" : "red"}
      icon="close-circle"
      title={isByCourt ? "The court rejected this filing" : "Nothing was filed"}
    >
      <Words selectable>{isByCourt ? `“${message}”` : message}</Words>
      <Words size="tiny" color={colors.muted}>
        {dotted(`${dayInWords(settledAt)} ${clockTime(settledAt)}`, isReady && "The case is still ready")}
      </Words>
    </Notice>
  );
}

/** How the open case's filing stands: pending, rejected, or its receipt. */
export default function FilingNotice() {
  const caseRecord = useOpenCase();
  const filing = useCaseDashboard().summary?.filing;
  if (filing?.status === "pending") return <Pending filing={filing} />;
  if (!wasFiled(caseRecord))
    return (
      filing?.status === "rejected" && <Rejected filing={filing} isReady={caseRecord.status === "ready"} />
    );

  const isAccepted = filing?.status === "accepted";
  const agrees = isAccepted && isSameCaseNumber(filing.caseNumber, caseRecord.caseNumber);
  return (
    <>
      {isAccepted && !agrees && filing.settledBy === "court" && (
        <Notice
          tone="red"
          title="Check the docket for a second case"
          text={`The court accepted the electronic filing as ${filing.caseNumber}, which is not this case's number.`}
        />
      )}
      <FilingReceipt caseRecord={caseRecord} filing={agrees ? filing : undefined} />
    </>
  );
}
