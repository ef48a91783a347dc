import { memo, useMemo } from "react";
import { StyleSheet } from "react-native";
import { addDays } from "../../../../rules/dates";
import { sizes } from "../../constants/theme";
import { usePaneWidth } from "../../hooks/useLayout";
import { useNow } from "../../hooks/useNow";
import { useOnceIdle } from "../../hooks/useOnceIdle";
import { PutAwayContext } from "../../hooks/useRead";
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
  const shown = day.slice(0, 7);
  const around = useMemo(() => [-1, 0, 31].map((days) => addDays(`${shown}-01`, days).slice(0, 7)), [shown]);
  const ahead = useOnceIdle(around) ?? [];
  const dayIn = (month) => [day, today].find((date) => date.startsWith(month)) ?? `${month}-01`;
  return (
    <Scroller contentContainerStyle={[styles.content, sideBySide && styles.sideBySide]}>
      <Box style={sideBySide && layout.fill}>
        <MonthGrid day={day} around={around} ahead={ahead} dayIn={dayIn} onChoose={onChoose} />
      </Box>
      <Box role="region" aria-label="Events of the day" style={sideBySide && styles.aside}>
        <OneOf shown={shown} ahead={ahead}>
          {(month) => (
            <PutAwayContext value={month !== shown}>
              <DayEvents day={dayIn(month)} />
            </PutAwayContext>
          )}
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
