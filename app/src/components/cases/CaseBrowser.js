import { memo, useCallback, useRef, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import useLatestCallback from "use-latest-callback";
import { caseKind } from "../../../../rules/cases/caseKind";
import { limits } from "../../../../rules/limits";
import { colors, sizes } from "../../constants/theme";
import { useCaseList } from "../../hooks/useCaseList";
import { useRowsInView } from "../../hooks/useLayout";
import FilterTabs from "../common/FilterTabs";
import { FLOATING_CLEARANCE } from "../common/FloatingButton";
import { layout } from "../common/layout";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import SearchBox from "../common/SearchBox";
import Words from "../common/Words";
import Dropdown from "../forms/Dropdown";
import CaseTile from "./CaseTile";
import NoCasesFound from "./NoCasesFound";

const chapters = [
  { label: "Any" },
  ...caseKind.fields.chapter.options.map(({ value }) => ({ value, label: `Ch. ${value}` })),
];
const statuses = [{ label: "All" }, ...caseKind.fields.status.options];
const NO_FILTERS = { q: "" };

const ChapterFilter = memo(({ chapter, onChange }) => (
  <Dropdown
    label="Filter by chapter"
    options={chapters}
    value={chapter}
    onChange={(chosen) => onChange({ chapter: chosen })}
    style={styles.chapter}
    shownAs={
      <Words size="small" weight="semibold" color={chapter ? colors.brand : colors.ink}>
        {chapter ? `Ch. ${chapter}` : "Chapter"}
      </Words>
    }
  />
));

const StatusFilter = memo(({ status, onChange }) => (
  <FilterTabs
    label="Filter by status"
    options={statuses}
    value={status}
    onChange={(chosen) => onChange({ status: chosen })}
  />
));

/** The firm's cases, with search and filters: the Cases tab, or the pane beside the open case. */
export default function CaseBrowser({ openCaseId, columns = 1 }) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const { cases, firstPage, onRowSeen } = useCaseList(filters);
  const list = useRef();
  const onRowsInView = useLatestCallback(({ viewableItems }) => onRowSeen(viewableItems.at(-1)?.index ?? 0));
  const rowsInView = useRowsInView({ rowHeight: 126, otherHeight: 160 });
  const drawTile = useCallback(
    ({ item }) => (
      <CaseTile caseId={item.id} isOpen={item.id === openCaseId} style={columns > 1 && styles.half} />
    ),
    [openCaseId, columns],
  );
  const { q, chapter, status } = filters;

  const filterBy = useLatestCallback((changes) => {
    list.current.scrollToOffset({ offset: 0, animated: false });
    setFilters({ ...filters, ...changes });
  });

  return (
    <Box style={styles.browser}>
      <Row gap={8} style={styles.search}>
        <SearchBox
          label="Name or case number"
          value={q}
          onChange={(typed) => filterBy({ q: typed })}
          maxLength={limits.searchCharacters}
          style={layout.fill}
        />
        <ChapterFilter chapter={chapter} onChange={filterBy} />
      </Row>
      <StatusFilter status={status} onChange={filterBy} />
      <FlatList
        key={columns}
        ref={list}
        data={cases}
        numColumns={columns}
        columnWrapperStyle={columns > 1 ? styles.columns : undefined}
        renderItem={drawTile}
        onViewableItemsChanged={onRowsInView}
        initialNumToRender={rowsInView}
        maxToRenderPerBatch={6}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          cases.length ? undefined : (
            <NoCasesFound
              state={firstPage}
              isFiltered={Boolean(q.trim() || chapter || status)}
              onClear={() => setFilters(NO_FILTERS)}
            />
          )
        }
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1, backgroundColor: colors.canvas },
  search: {
    paddingHorizontal: sizes.page,
    paddingTop: sizes.gap,
    paddingBottom: 2,
    backgroundColor: colors.surface,
  },
  chapter: { minHeight: sizes.touch + 2, minWidth: 104 },
  list: { flexGrow: 1, padding: sizes.page, paddingBottom: FLOATING_CLEARANCE, gap: sizes.gap },
  columns: { justifyContent: "space-between" },
  half: { width: "49.2%" },
});
