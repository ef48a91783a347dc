import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { statusMoveInWords } from "../../../../rules/history/statusMoves";
import { saveSentences } from "../../../../rules/records/changeWords";
import { recordKinds } from "../../../../rules/records/recordKinds";
import { capitalised } from "../../../../rules/text";
import { recordLooks } from "../../constants/recordLooks";
import { colors } from "../../constants/theme";
import { useWorkspace } from "../../hooks/useSession";
import { useRecord } from "../../hooks/useSynced";
import { clockTime, dotted } from "../../utils/when";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import Panel from "../common/Panel";
import Words from "../common/Words";
import PastChange from "./PastChange";

const SHOWN_UNASKED = 4;

function headline(kind, entry, record) {
  if (entry.action !== "update") return saveSentences(kind, { ...entry, record })[0];
  return `${capitalised(kind.noun)} edited${entry.title ? `: ${entry.title}` : ""}`;
}

/** One save in a case's history. A small edit shows its values; anything else opens on a tap. */
export default memo(function PastSave({ entry }) {
  const workspace = useWorkspace();
  const kind = recordKinds[entry.kind];
  const record = useRecord(entry.kind, entry.recordId);
  const subject = record ?? { id: entry.recordId };
  const changes = entry.changes
    .map((change) => ({ change, words: kind.describe(change, subject, workspace.get) }))
    .filter(({ words }) => words);
  const folds = changes.length > (entry.action === "update" || entry.kind === "note" ? SHOWN_UNASKED : 0);
  const [isOpen, setOpen] = useState(false);

  return (
    <Panel style={styles.save}>
      <ListRow
        icon={recordLooks[entry.kind].icon}
        tone={entry.action === "delete" ? "red" : "blue"}
        title={headline(kind, entry, subject)}
        subtitle={dotted(entry.authorName, clockTime(entry.createdAt))}
        {...(folds && {
          "aria-expanded": isOpen,
          onPress: () => setOpen(!isOpen),
          trailing: <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} />,
        })}
      />
      {(isOpen || !folds) &&
        changes.map(({ change, words }) => (
          <PastChange key={change.path.join(".")} kind={kind} record={record} change={change} words={words} />
        ))}
      {entry.statusMove && (
        <Words size="small" color={colors.muted} style={styles.statusMove}>
          {statusMoveInWords(entry.statusMove)}
        </Words>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  save: { paddingVertical: 2, gap: 0 },
  statusMove: { paddingVertical: 10, borderTopWidth: 1, borderColor: colors.line },
});
