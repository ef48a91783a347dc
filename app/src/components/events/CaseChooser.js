import { useDeferredValue, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { caseTitle } from "../../../../rules/cases/caseTitle";
import { limits } from "../../../../rules/limits";
import { useCaseList } from "../../hooks/useCaseList";
import { focusDialogInput } from "../../services/focus";
import { caseReference } from "../../utils/caseWords";
import ActionButton from "../common/ActionButton";
import Dialog from "../common/Dialog";
import EmptyState from "../common/EmptyState";
import ListRow from "../common/ListRow";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import SearchBox from "../common/SearchBox";
import NotLoaded from "../sync/NotLoaded";

const SHOWN = 5;

/** Finds one of the firm's cases. `onChoose` gets its id, or "" for none. */
export default function CaseChooser({ onChoose, onDismiss }) {
  const [q, setQuery] = useState("");
  const { cases, firstPage } = useCaseList({ q: useDeferredValue(q) });
  // Not autoFocus, after which the dialog cannot give the focus back.
  useEffect(() => void focusDialogInput(), []);
  const nothing = firstPage.summary ? (
    <EmptyState icon="search-outline" title="No case found" hint="Search by debtor name or case number." />
  ) : (
    <NotLoaded state={firstPage} what="other cases" cards={2} />
  );
  return (
    <Dialog title="Link a case" onDismiss={onDismiss}>
      <SearchBox
        label="Name or case number"
        value={q}
        onChange={setQuery}
        maxLength={limits.searchCharacters}
      />
      <Box style={styles.results}>
        {cases.slice(0, SHOWN).map((record) => (
          <ListRow
            key={record.id}
            icon="briefcase-outline"
            title={caseTitle(record)}
            titleLines={1}
            subtitle={caseReference(record)}
            onPress={() => onChoose(record.id)}
          />
        ))}
        {!cases.length && nothing}
      </Box>
      <Row>
        <ActionButton label="Cancel" variant="secondary" share onPress={onDismiss} />
        <ActionButton label="No case" variant="secondary" share onPress={() => onChoose("")} />
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The dialog keeps its size as the results thin out.
  results: { minHeight: SHOWN * 66 },
});
