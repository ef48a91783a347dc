import { countOf } from "../../../../rules/text";
import EmptyState from "../common/EmptyState";
import Panel from "../common/Panel";
import ImportTally from "./ImportTally";
import ProblemRows from "./ProblemRows";

export default function ImportResult(result) {
  const { created, problems } = result;
  return (
    <>
      <Panel style={{ paddingTop: 0, gap: 0 }}>
        <EmptyState
          icon="checkmark"
          tone="green"
          title={`Imported ${countOf(created, "case")}`}
          hint={
            problems.length
              ? "Fix the rows below and import the same file again. Only they will be added."
              : "Everyone in the firm can find them under Cases."
          }
        />
        <ImportTally {...result} />
      </Panel>
      <ProblemRows problems={problems} />
    </>
  );
}
