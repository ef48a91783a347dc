import { memo, useDeferredValue, useMemo, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { findDebts, inReviewOrder } from "../../../../rules/debts/debtLists";
import { sharedWork } from "../../../../rules/sharedWork";
import { stepGaps } from "../../../../rules/workflow/progress";
import { stepNamed } from "../../../../rules/workflow/steps";
import { sizes } from "../../constants/theme";
import { useRowsInView } from "../../hooks/useLayout";
import { useWorkspace } from "../../hooks/useSession";
import { leadingTo } from "../../navigation/moves";
import EmptyState from "../common/EmptyState";
import { Box } from "../common/primitives";
import SearchBox from "../common/SearchBox";
import Section from "../common/Section";
import GapsNotice from "../workflow/GapsNotice";
import DebtRow from "./DebtRow";
import DebtSummary from "./DebtSummary";

const WORTH_SEARCHING = 6;
const forReview = sharedWork(inReviewOrder);

/** The Debts step: the case's debts by class, largest first. */
export default memo(function DebtList({ workflow }) {
  const { readOnly } = useWorkspace();
  const [query, setQuery] = useState("");
  const shownQuery = useDeferredValue(query);
  const ordered = forReview(workflow.debts);
  const found = useMemo(() => findDebts(ordered, shownQuery), [ordered, shownQuery]);
  const gaps = useMemo(
    () => (workflow.reviewedSteps.includes("debts") ? stepGaps(stepNamed("debts"), workflow) : []),
    [workflow],
  );
  const rowsInView = useRowsInView({ rowHeight: 66, otherHeight: 500 });
  const add = !readOnly && {
    label: "Add creditor",
    ...leadingTo("NewDebt", { caseId: workflow.caseRecord.id }),
  };

  if (!ordered.length) {
    return (
      <EmptyState
        icon="card-outline"
        title="No creditors yet"
        hint="A name and an amount are enough to start. The rest can follow."
        action={add}
      />
    );
  }
  return (
    <FlatList
      data={found}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <DebtRow debt={item} workflow={workflow} isFirst={index === 0} isLast={index === found.length - 1} />
      )}
      initialNumToRender={rowsInView}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Box style={styles.header}>
          <GapsNotice gaps={gaps} />
          <DebtSummary workflow={workflow} />
          <Section title="Creditors" action={add}>
            {(ordered.length > WORTH_SEARCHING || query !== "") && (
              <SearchBox
                label="Creditor or account"
                value={query}
                onChange={setQuery}
                style={styles.search}
              />
            )}
          </Section>
        </Box>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title="No creditor matches"
          hint="Try the start of a name, or the account's last four digits."
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  list: { width: "100%", maxWidth: sizes.form, alignSelf: "center", padding: sizes.page },
  header: { gap: sizes.gap },
  search: { marginBottom: sizes.gap },
});
