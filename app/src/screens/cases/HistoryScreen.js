import { FlatList, StyleSheet } from "react-native";
import { joinTypingRuns } from "../../../../rules/history/historyEntries";
import EmptyState from "../../components/common/EmptyState";
import Page from "../../components/common/Page";
import Section from "../../components/common/Section";
import TextLink from "../../components/common/TextLink";
import TopBar from "../../components/common/TopBar";
import PastSave from "../../components/history/PastSave";
import NotLoaded from "../../components/sync/NotLoaded";
import { sizes } from "../../constants/theme";
import { useCaseHistory } from "../../hooks/useCaseHistory";
import { useRowsInView } from "../../hooks/useLayout";
import { dayInWords } from "../../utils/when";

const dayOf = (entry) => entry && dayInWords(entry.createdAt);

export default function HistoryScreen() {
  const { entries, isComplete, loadMore, ...state } = useCaseHistory();
  const saves = joinTypingRuns(entries);
  const rowsInView = useRowsInView({ rowHeight: 82, otherHeight: 110 });

  function renderSave({ item, index }) {
    const save = <PastSave entry={item} />;
    return dayOf(item) === dayOf(saves[index - 1]) ? save : <Section title={dayOf(item)}>{save}</Section>;
  }

  return (
    <Page scrolls={false} bar={<TopBar title="History" exit="back" />}>
      <FlatList
        data={saves}
        renderItem={renderSave}
        onEndReached={loadMore}
        initialNumToRender={rowsInView}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          isComplete && (
            <EmptyState
              icon="time-outline"
              title="No history yet"
              hint="Changes appear here once they reach the server."
            />
          )
        }
        ListFooterComponent={
          !isComplete &&
          (state.summary ? (
            <TextLink label="Show earlier changes" onPress={loadMore} />
          ) : (
            <NotLoaded state={state} what="earlier changes" cards={1} />
          ))
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    width: "100%",
    maxWidth: sizes.twoColumns,
    alignSelf: "center",
    padding: sizes.page,
    gap: sizes.gap,
  },
});
