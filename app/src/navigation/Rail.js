import { memo } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "../components/common/Icon";
import Mark from "../components/common/Mark";
import { Box } from "../components/common/primitives";
import Tappable from "../components/common/Tappable";
import Words from "../components/common/Words";
import { colors, corners } from "../constants/theme";
import { mainTabs } from "./mainTabs";
import { showTab } from "./moves";

export const RAIL_WIDTH = 92;

const RailTab = memo(function RailTab({ tab: { name, icon }, isShown }) {
  return (
    <Tappable
      role="tab"
      aria-selected={isShown}
      onPress={() => showTab(name)}
      style={[styles.tab, isShown && styles.shown]}
    >
      <Icon name={isShown ? icon : `${icon}-outline`} size={24} color={colors.surface} />
      <Words
        size="tiny"
        weight={isShown ? "semibold" : "regular"}
        color={colors.surface}
        maxFontSizeMultiplier={1.3}
      >
        {name}
      </Words>
    </Tappable>
  );
});

const mark = <Mark size={44} />;

/** The main tabs, down the side of a wide screen. */
export default memo(function Rail({ shownTab }) {
  const { top } = useSafeAreaInsets();
  return (
    <Box role="navigation" style={[styles.rail, { paddingTop: top + 16 }]}>
      {mark}
      <Box role="tablist" aria-orientation="vertical" style={styles.tabs}>
        {mainTabs.map((tab) => (
          <RailTab key={tab.name} tab={tab} isShown={tab.name === shownTab} />
        ))}
      </Box>
    </Box>
  );
});

const styles = StyleSheet.create({
  rail: { width: RAIL_WIDTH, alignItems: "center", gap: 32, backgroundColor: colors.deep },
  tabs: { gap: 8 },
  tab: {
    width: 72,
    minHeight: 62,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    borderRadius: corners.card,
  },
  shown: { backgroundColor: colors.brand },
});
