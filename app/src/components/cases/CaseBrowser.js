import { memo, useCallback, useDeferredValue, useState } from "react";
import { StyleSheet } from "react-native";
import { caseKind } from "../../../../rules/cases/caseKind";
import { limits } from "../../../../rules/limits";
import { colors, sizes } from "../../constants/theme";
import FilterTabs from "../common/FilterTabs";
import { layout } from "../common/layout";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import SearchBox from "../common/SearchBox";
import Words from "../common/Words";
import Dropdown from "../forms/Dropdown";
import CaseTiles from "./CaseTiles";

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
  const { q, chapter, status } = filters;
  const filterBy = useCallback((changes) => setFilters((former) => ({ ...former, ...changes })), []);
  const clear = useCallback(() => setFilters(NO_FILTERS), []);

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
      <CaseTiles
        filters={useDeferredValue(filters)}
        onClear={clear}
        openCaseId={openCaseId}
        columns={columns}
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
});
