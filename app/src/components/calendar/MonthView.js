import { memo } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { sizes } from "../../constants/theme";
import { usePaneWidth } from "../../hooks/useLayout";
import { FLOATING_CLEARANCE } from "../common/FloatingButton";
import { layout } from "../common/layout";
import { Box } from "../common/primitives";
import DayEvents from "./DayEvents";
import MonthGrid from "./MonthGrid";

const SIDE_BY_SIDE_FROM = 920;

export default memo(function MonthView({ day, onChoose }) {
  const sideBySide = usePaneWidth() >= SIDE_BY_SIDE_FROM;

  return (
    <ScrollView contentContainerStyle={[styles.content, sideBySide && styles.sideBySide]}>
      <Box style={sideBySide && layout.fill}>
        <MonthGrid day={day} onChoose={onChoose} />
      </Box>
      <Box role="region" aria-label="Events of the day" style={sideBySide && styles.aside}>
        <DayEvents day={day} />
      </Box>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { padding: sizes.page, paddingBottom: FLOATING_CLEARANCE, gap: sizes.gap },
  sideBySide: { flexDirection: "row", alignItems: "flex-start", gap: sizes.page },
  aside: { width: "30%", maxWidth: 420 },
});
