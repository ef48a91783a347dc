import { memo } from "react";
import { StyleSheet } from "react-native";
import useLatestCallback from "use-latest-callback";
import Icon from "../components/common/Icon";
import { Box } from "../components/common/primitives";
import Tappable from "../components/common/Tappable";
import Words from "../components/common/Words";
import { colors } from "../constants/theme";
import { usePaneWidth } from "../hooks/useLayout";
import { switchTab } from "./moves";
import { shownKey, useComing } from "./showFirst";

const ROOMY_TAB = 70;

const StripTab = memo(function StripTab({ tab: { name, icon }, isShown, isTight, onChoose }) {
  const color = isShown ? colors.brand : colors.muted;
  return (
    <Tappable
      role="tab"
      aria-selected={isShown}
      onPress={() => onChoose(name)}
      style={[styles.tab, !isTight && styles.even]}
    >
      <Icon name={isShown ? icon : `${icon}-outline`} size={24} color={color} />
      <Words
        size="tiny"
        weight={isShown ? "semibold" : "regular"}
        color={color}
        lines={1}
        maxFontSizeMultiplier={1.2}
        style={isTight && styles.tightLabel}
      >
        {name}
      </Words>
    </Tappable>
  );
});

/** The bar at the foot of a tab navigator. */
export default function TabStrip({ tabs, state, insets }) {
  const isTight = usePaneWidth() / tabs.length < ROOMY_TAB;
  const onChoose = useLatestCallback((name) => switchTab(state, name));
  const shown = useComing((move) => shownKey(state.routes[state.index].key, move));
  return (
    <Box role="tablist" style={[styles.strip, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab, place) => (
        <StripTab
          key={tab.name}
          tab={tab}
          isShown={state.routes[place].key === shown}
          isTight={isTight}
          onChoose={onChoose}
        />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 44,
    minHeight: 58,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
  even: { flexBasis: 0 },
  tightLabel: { fontSize: 11 },
});
