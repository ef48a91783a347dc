import { useState } from "react";
import { describeChanges } from "../../../../rules/records/changeWords";
import { colors } from "../../constants/theme";
import { useUser, useWorkspace } from "../../hooks/useSession";
import { showToast } from "../../services/toast";
import { conflictIn } from "../../sync/decisions";
import { whenInSentence } from "../../utils/when";
import ActionButton from "../common/ActionButton";
import Dialog from "../common/Dialog";
import Notice from "../common/Notice";
import Row from "../common/Row";
import TextLink from "../common/TextLink";
import Words from "../common/Words";
import ChangeList from "./ChangeList";
import ClashChoice from "./ClashChoice";

/** "Changed elsewhere", for all my waiting edits to one record. */
export default function ConflictDialog({ entries, onLater }) {
  const workspace = useWorkspace();
  const user = useUser();
  const [picks, setPicks] = useState({});
  const [failure, setFailure] = useState();
  const { kind, edit, theirs, onlyMine, onlyTheirs, ...conflict } = conflictIn(entries);
  const describe = (changes) => describeChanges(kind, changes, theirs, workspace.get);
  const clashes = conflict.clashes.filter((clash) => describe([clash]).length > 0);

  const wasMe = theirs.updatedByName === user.displayName;
  const theirName = wasMe ? "The other device's" : `${theirs.updatedByName.split(" ")[0]}'s`;
  const savedBy = wasMe
    ? `You saved this ${kind.noun} on another device`
    : `${theirs.updatedByName} saved this ${kind.noun}`;
  const isDelete = edit.action === "delete";
  const other = clashes.length ? "other " : "";
  const changesOf = (changes) => `${other}${changes.length === 1 ? "change" : "changes"}`;
  const fate = isDelete ? "" : ` ${onlyTheirs.length === 1 ? "stays" : "stay"}`;
  const overwriteEffect =
    (isDelete && "deletes it anyway") || (clashes.length ? "saves what is picked above" : "keeps both");
  const decide = (decision, toast) => decision.then((isDone) => isDone && showToast(toast), setFailure);

  return (
    <Dialog
      title="Changed elsewhere"
      subtitle={`${savedBy} ${whenInSentence(theirs.updatedAt)}`}
      icon="git-compare-outline"
      tone="amber"
      onDismiss={onLater}
    >
      {kind.titleOf(theirs) && <Words weight="bold">{kind.titleOf(theirs)}</Words>}
      {isDelete && <Words>You deleted this {kind.noun} before seeing that change.</Words>}
      {!isDelete && !clashes.length && (
        <Words>Your edits do not clash. With Overwrite, both changes will be kept.</Words>
      )}
      {clashes.map((clash) => {
        const key = clash.path.join(".");
        const [mine, their] = describe([clash, { ...clash, to: clash.theirs }]);
        const onPick = (pick) => setPicks({ ...picks, [key]: pick });
        return (
          <ClashChoice
            key={key}
            label={mine.label}
            long={mine.long}
            mine={mine.to}
            theirs={their.to}
            theirName={theirName}
            pick={picks[key] ?? "mine"}
            onPick={onPick}
          />
        );
      })}
      <ChangeList caption={`Your ${changesOf(onlyMine)}`} changes={describe(onlyMine)} />
      <ChangeList caption={`${theirName} ${changesOf(onlyTheirs)}${fate}`} changes={describe(onlyTheirs)} />
      {failure && (
        <Notice
          tone="red"
          text="Your choice could not be stored on this device. Free some space and try again."
        />
      )}
      <Row wrap>
        <ActionButton
          label="Reload"
          variant="secondary"
          share
          onPress={() => decide(workspace.discard(entries), "Reloaded")}
        />
        <ActionButton
          label="Overwrite"
          share
          onPress={() => decide(workspace.overwrite(entries, picks), "Saved")}
        />
      </Row>
      <Words size="tiny" color={colors.muted}>
        Reload shows the saved version and drops all of yours shown here. Overwrite {overwriteEffect}.
      </Words>
      <TextLink label="Decide later" onPress={onLater} style={{ marginVertical: -8 }} />
    </Dialog>
  );
}
