import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { describeChanges } from "../../../../rules/records/changeWords";
import { listInWords } from "../../../../rules/text";
import { recordLooks } from "../../constants/recordLooks";
import { useWorkspace } from "../../hooks/useSession";
import { conflictIn } from "../../sync/decisions";
import { isConflict } from "../../sync/entries";
import { entryHeading, entrySentences } from "../../utils/entryWords";
import ActionButton from "../common/ActionButton";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import Panel from "../common/Panel";
import ConflictDialog from "./ConflictDialog";
import RescueLinks from "./RescueLinks";

function conflictSummary(entries) {
  const { kind, theirs, clashes } = conflictIn(entries);
  const labels = describeChanges(kind, clashes, theirs).map(({ label }) => label);
  return `${listInWords(labels) || `This ${kind.noun}`} ${labels.length > 1 ? "were" : "was"} changed elsewhere`;
}

/** A record whose edits the server would not take, with what its author can do about it. */
export default function ParkedEdit({ entries }) {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const [isReviewing, setReviewing] = useState(false);
  const [first] = entries;
  const button = { variant: "secondary", disabled: workspace.readOnly };

  if (isConflict(first)) {
    return (
      <Panel style={{ paddingTop: 2, gap: 0 }}>
        <ListRow
          icon="git-compare-outline"
          tone="red"
          title={entryHeading(first)}
          subtitle={conflictSummary(entries)}
        />
        <ActionButton label="Review" {...button} onPress={() => setReviewing(true)} />
        {isReviewing && <ConflictDialog entries={entries} onLater={() => setReviewing(false)} />}
      </Panel>
    );
  }

  const canFix =
    workspace.get(first.kind, first.recordId) && (!first.caseId || workspace.get("case", first.caseId));
  return (
    <Panel style={{ paddingVertical: 2, gap: 8 }}>
      <ListRow
        icon="alert-circle-outline"
        tone="red"
        title={entryHeading(first)}
        subtitle={entries.flatMap(entrySentences).join("\n")}
      />
      <Notice tone="red" text={`Not accepted. ${first.refusal.detail}`} />
      {canFix && (
        <ActionButton
          label="Fix"
          {...button}
          onPress={() => navigation.navigate(...recordLooks[first.kind].editScreen(first))}
        />
      )}
      <RescueLinks entries={entries} />
    </Panel>
  );
}
