import { memo } from "react";
import { stepGaps } from "../../../../rules/workflow/progress";
import { useWorkspace } from "../../hooks/useSession";
import { showSsn } from "../../services/api/workflowCalls";
import FieldParts from "../forms/FieldParts";
import RestoredNotice from "../forms/RestoredNotice";
import WaitingPill from "../sync/WaitingPill";
import AssetSummary from "./AssetSummary";
import ExpenseSummary from "./ExpenseSummary";
import GapsNotice from "./GapsNotice";
import IncomeSummary from "./IncomeSummary";
import NameNotice from "./NameNotice";
import RowFigure from "./RowFigure";
import { rowLookIn } from "./rowLooks";
import WaitingMark from "./WaitingMark";

const summaries = {
  debtor: NameNotice,
  assets: AssetSummary,
  income: IncomeSummary,
  expenses: ExpenseSummary,
};

/** A step's form as staff see it: under what it adds up to, and with each unsent value marked. */
export default memo(function StepFields({ form, step }) {
  const workspace = useWorkspace();
  const workflow = form.context;
  const Summary = summaries[step.name];
  const placeOf = (name) => ({ kind: "section", id: form.recordId, path: ["payload", ...name.split(".")] });

  function propsFor(name, { short, secret }) {
    const Badge = short ? WaitingMark : WaitingPill;
    const person = name === "ssn" ? "debtor" : "spouse";
    return {
      badge: <Badge {...placeOf(name)} />,
      ...(secret && { reveal: () => showSsn(workspace, workflow.caseRecord.id, person) }),
    };
  }

  function rowLook(name, row) {
    const { cents, ...look } = rowLookIn(workflow, name, row);
    return { ...look, aside: <RowFigure cents={cents} {...placeOf(name)} /> };
  }

  return (
    <>
      <RestoredNotice form={form} />
      {workflow.reviewedSteps.includes(step.name) && <GapsNotice gaps={stepGaps(step, workflow)} />}
      <Summary form={form} />
      <FieldParts form={{ ...form, propsFor, rowLook }} parts={step.parts} />
    </>
  );
});
