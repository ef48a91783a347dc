import { useState } from "react";
import { isBeingOrdered } from "../../../../rules/credit/creditRequest";
import { may } from "../../../../rules/permissions";
import { countOf } from "../../../../rules/text";
import CasePage from "../../components/cases/CasePage";
import ActionButton from "../../components/common/ActionButton";
import Columns from "../../components/common/Columns";
import Dialog from "../../components/common/Dialog";
import Section from "../../components/common/Section";
import AccountGroups from "../../components/credit/AccountGroups";
import AttemptNotice from "../../components/credit/AttemptNotice";
import FirstRequest from "../../components/credit/FirstRequest";
import ReportSummary from "../../components/credit/ReportSummary";
import RequestForm from "../../components/credit/RequestForm";
import ConnectionNote from "../../components/sync/ConnectionNote";
import { useCreditReview } from "../../hooks/useCreditReview";
import { useCaseDashboard } from "../../hooks/useOpenCase";
import { useUser } from "../../hooks/useSession";
import { useIsOnline } from "../../hooks/useSynced";

function ImportButton({ review: { accounts, ticked, importTicked, isImporting }, onOpenDebts }) {
  const isOnline = useIsOnline();
  if (!ticked.length && accounts.some(({ isImported }) => isImported))
    return <ActionButton label="Review in Debts" variant="secondary" share onPress={onOpenDebts} />;
  return (
    <ActionButton
      label={ticked.length ? `Import ${countOf(ticked.length, "creditor")}` : "Import"}
      icon="download-outline"
      share
      busy={isImporting}
      disabled={!isOnline || !ticked.length}
      onPress={importTicked}
    />
  );
}

export default function CreditScreen({ navigation }) {
  const { report, attempt } = useCaseDashboard().summary?.credit ?? {};
  const review = useCreditReview(report);
  const isWaiting = isBeingOrdered(attempt);
  const mayRequest = may(useUser(), "pullCredit") && !isWaiting;
  const [isRequesting, setRequesting] = useState(false);
  const close = () => setRequesting(false);
  const notice = attempt && <AttemptNotice attempt={attempt} />;

  function openStep(step) {
    close();
    navigation.navigate("Workflow", { step });
  }

  if (!report) {
    return (
      <CasePage narrow>
        {notice}
        {!isWaiting && <FirstRequest key={attempt?.id} onOpenStep={openStep} />}
      </CasePage>
    );
  }
  return (
    <CasePage footer={<ImportButton review={review} onOpenDebts={() => openStep("debts")} />}>
      {notice}
      <ConnectionNote what="Importing creditors" />
      <Columns
        first={
          <Section
            title="Credit report"
            action={mayRequest && { label: "New report", onPress: () => setRequesting(true) }}
          >
            <ReportSummary report={report} accounts={review.accounts} />
          </Section>
        }
        second={<AccountGroups review={review} />}
      />
      {isRequesting && (
        <Dialog
          title="Get a new report?"
          subtitle="The bureau charges for each request. Imported debts stay."
          icon="card-outline"
          onDismiss={close}
        >
          <RequestForm onDone={close} onOpenDebtor={() => openStep("debtor")} />
          <ActionButton label="Cancel" variant="secondary" onPress={close} />
        </Dialog>
      )}
    </CasePage>
  );
}
