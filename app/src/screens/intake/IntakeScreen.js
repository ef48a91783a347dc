import { caseTitle } from "../../../../rules/cases/caseTitle";
import { limits } from "../../../../rules/limits";
import ActionButton from "../../components/common/ActionButton";
import EmptyState from "../../components/common/EmptyState";
import Notice from "../../components/common/Notice";
import Page from "../../components/common/Page";
import TopBar from "../../components/common/TopBar";
import DifferenceList from "../../components/intake/DifferenceList";
import IntakeStanding from "../../components/intake/IntakeStanding";
import LinkSection from "../../components/intake/LinkSection";
import ConnectionNote from "../../components/sync/ConnectionNote";
import NotLoaded from "../../components/sync/NotLoaded";
import { useIntake } from "../../hooks/useIntake";
import { useIntakeActions } from "../../hooks/useIntakeActions";
import { useCaseDashboard } from "../../hooks/useOpenCase";
import { useIsOnline } from "../../hooks/useSynced";

const BEFORE_IMPORT =
  "Importing fills in what nobody here has edited. Wherever the client says something else, the case stays as it is and you choose.";

export default function IntakeScreen() {
  const dashboard = useCaseDashboard();
  const { intake, conflicts, caseData } = useIntake();
  const actions = useIntakeActions(intake);
  const { busyWith } = actions;
  const disabled = !useIsOnline();
  const bar = <TopBar title="Intake" exit="back" />;

  if (!dashboard.isWhole) {
    return (
      <Page narrow bar={bar}>
        <NotLoaded state={dashboard} what="the intake" />
      </Page>
    );
  }
  if (!intake) {
    return (
      <Page narrow bar={bar}>
        <ConnectionNote what="Inviting the client" />
        <EmptyState
          icon="paper-plane-outline"
          tone="teal"
          title={`Invite ${caseTitle(caseData.caseRecord)}`}
          hint={`With a private link, the client answers the questionnaire and sends the missing documents from a phone. It works for ${limits.intake.days} days, and shows nothing that you have entered.`}
          action={{
            label: "Create link",
            icon: "link-outline",
            disabled,
            busy: busyWith === "link",
            onPress: actions.createLink,
          }}
        />
      </Page>
    );
  }

  const importButton = (
    <ActionButton
      label="Import"
      icon="download-outline"
      share
      disabled={disabled}
      busy={busyWith === "import"}
      onPress={actions.importAnswers}
    />
  );
  return (
    <Page narrow bar={bar} footer={intake.awaitsImport && importButton}>
      <ConnectionNote what="Inviting, importing or settling a difference" />
      <IntakeStanding intake={intake} />
      {intake.awaitsImport && <Notice text={BEFORE_IMPORT} />}
      {conflicts.length > 0 ? (
        <DifferenceList
          conflicts={conflicts}
          caseData={caseData}
          disabled={disabled || Boolean(busyWith)}
          onSettle={actions.settle}
        />
      ) : (
        intake.status === "imported" && (
          <Notice tone="green" text="The answers are in the case. Nothing is left to settle." />
        )
      )}
      <LinkSection intake={intake} actions={actions} />
    </Page>
  );
}
