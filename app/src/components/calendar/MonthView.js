import { memo } from "react";
import { StyleSheet } from "react-native";
import { sizes } from "../../constants/theme";
import { useDrawnAhead } from "../../hooks/useDrawnAhead";
import { usePaneWidth } from "../../hooks/useLayout";
import { useNow } from "../../hooks/useNow";
import { FLOATING_CLEARANCE } from "../common/FloatingButton";
import { layout } from "../common/layout";
import OneOf from "../common/OneOf";
import { Box, Scroller } from "../common/primitives";
import DayEvents from "./DayEvents";
import MonthGrid from "./MonthGrid";

const SIDE_BY_SIDE_FROM = 920;

export default memo(function MonthView({ day, onChoose }) {
  const sideBySide = usePaneWidth() >= SIDE_BY_SIDE_FROM;

  const { today } = useNow();
  const [ahead, drawAhead] = useDrawnAhead();
  const dayIn = (month) => [day, today].find((date) => date.startsWith(month)) ?? `${month}-01`;
  return (
    <Scroller contentContainerStyle={[styles.content, sideBySide && styles.sideBySide]}>
      <Box style={sideBySide && layout.fill}>
        <MonthGrid day={day} dayIn={dayIn} onChoose={onChoose} drawAhead={drawAhead} />
      </Box>
      <Box role="region" aria-label="Events of the day" style={sideBySide && styles.aside}>
        <OneOf shown={day.slice(0, 7)} ahead={ahead}>
          {(month) => <DayEvents day={dayIn(month)} />}
        </OneOf>
      </Box>
    </Scroller>
  );
});

const styles = StyleSheet.create({
  content: { padding: sizes.page, paddingBottom: FLOATING_CLEARANCE, gap: sizes.gap },
  sideBySide: { flexDirection: "row", alignItems: "flex-start", gap: sizes.page },
  aside: { width: "30%", maxWidth: 420 },
});
