import { memo, useCallback, useEffect, useRef } from "react";
import { FlatList, StyleSheet } from "react-native";
import useLatestCallback from "use-latest-callback";
import { sizes } from "../../constants/theme";
import { useCaseList } from "../../hooks/useCaseList";
import { useRowsInView } from "../../hooks/useLayout";
import { FLOATING_CLEARANCE } from "../common/FloatingButton";
import CaseTile from "./CaseTile";
import NoCasesFound from "./NoCasesFound";

export default memo(function CaseTiles({ filters, onClear, openCaseId, columns }) {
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
  // On the way out, since a list that has only just opened is at its top.
  const toTop = useLatestCallback(() => list.current?.scrollToOffset({ offset: 0, animated: false }));
  useEffect(() => toTop, [filters, toTop]);

  return (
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
            onClear={onClear}
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: sizes.page, paddingBottom: FLOATING_CLEARANCE, gap: sizes.gap },
  columns: { justifyContent: "space-between" },
  half: { width: "49.2%" },
});
