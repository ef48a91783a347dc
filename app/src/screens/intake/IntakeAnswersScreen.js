import { answersFromReply } from "../../../../rules/intake/questionnaire";
import EmptyState from "../../components/common/EmptyState";
import Page from "../../components/common/Page";
import TopBar from "../../components/common/TopBar";
import AnswerSections from "../../components/intake/AnswerSections";
import NotLoaded from "../../components/sync/NotLoaded";
import { useCaseDashboard, useOpenCase } from "../../hooks/useOpenCase";
import { useRead } from "../../hooks/useRead";
import { intakeRead } from "../../sync/reads/intakeRead";

const WHAT = "the client's answers";

function Answers({ intakeId }) {
  const caseRecord = useOpenCase();
  const state = useRead(intakeRead(intakeId));
  if (!state.summary) return <NotLoaded state={state} what={WHAT} />;
  return <AnswerSections filer={caseRecord} answers={answersFromReply(state.summary.answers)} />;
}

export default function IntakeAnswersScreen() {
  const dashboard = useCaseDashboard();
  const intake = dashboard.summary?.intake;
  const otherwise = dashboard.isWhole ? (
    <EmptyState icon="paper-plane-outline" title="No answers yet" hint="Invite the client from Intake." />
  ) : (
    <NotLoaded state={dashboard} what={WHAT} />
  );
  return (
    <Page narrow bar={<TopBar title="The client's answers" exit="back" />}>
      {intake ? <Answers intakeId={intake.id} /> : otherwise}
    </Page>
  );
}
