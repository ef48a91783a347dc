import { FlatList, StyleSheet } from "react-native";
import { sizes } from "../../constants/theme";
import { useHasTwoColumns, usePaneWidth } from "../../hooks/useLayout";
import { useRead } from "../../hooks/useRead";
import { useRecentCases } from "../../hooks/useRecentCases";
import { useSynced } from "../../hooks/useSynced";
import { showTab } from "../../navigation/moves";
import { casePageRead } from "../../sync/reads/caseReads";
import CaseTile from "../cases/CaseTile";
import NoCasesYet from "../cases/NoCasesYet";
import EmptyState from "../common/EmptyState";
import Panel from "../common/Panel";
import { Box } from "../common/primitives";
import Section from "../common/Section";
import NotLoaded from "../sync/NotLoaded";

const TILE_WIDTH = 312;
const showCases = () => showTab("Cases");

function NothingRecent({ state }) {
  const firmHasCases = useSynced((workspace) => workspace.list("case").length > 0);
  const firstPage = useRead(casePageRead({}));
  const unloaded = [state, !firmHasCases && firstPage].find((read) => read && !read.summary);
  if (unloaded) return <NotLoaded state={unloaded} what="your recent cases" cards={1} />;
  return (
    <Panel>
      {firmHasCases ? (
        <EmptyState
          icon="briefcase-outline"
          title="Nothing opened yet"
          hint="The cases that you open appear here, and stay ready offline."
          action={{ label: "Browse cases", variant: "secondary", onPress: showCases }}
        />
      ) : (
        <NoCasesYet />
      )}
    </Panel>
  );
}

/** In a column where there is room, otherwise sideways with the next card peeking in. */
function RecentTiles({ ids }) {
  const width = Math.min(TILE_WIDTH, usePaneWidth() - 3 * sizes.page);
  if (useHasTwoColumns() || ids.length === 1) return ids.map((id) => <CaseTile key={id} caseId={id} />);
  return (
    <FlatList
      key={ids[0]}
      horizontal
      data={ids}
      initialNumToRender={3}
      keyExtractor={String}
      renderItem={({ item }) => <CaseTile caseId={item} style={{ width }} />}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    />
  );
}

export default function RecentCases() {
  const { ids, ...state } = useRecentCases();
  return (
    <Box role="region" aria-label="Recent cases">
      <Section title="Recent cases" action={ids.length > 0 && { label: "See all", onPress: showCases }}>
        {ids.length ? <RecentTiles ids={ids} /> : <NothingRecent state={state} />}
      </Section>
    </Box>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -sizes.page, marginVertical: -4 },
  tiles: { paddingHorizontal: sizes.page, paddingVertical: 4, gap: sizes.gap },
});
