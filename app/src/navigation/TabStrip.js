import { StyleSheet, View } from "react-native";
import Icon from "../components/common/Icon";
import Tappable from "../components/common/Tappable";
import Words from "../components/common/Words";
import { colors } from "../constants/theme";
import { usePaneWidth } from "../hooks/useLayout";

const ROOMY_TAB = 70;

/** The bar at the foot of a tab navigator. */
export default function TabStrip({ tabs, state, navigation, insets }) {
  const isTight = usePaneWidth() / tabs.length < ROOMY_TAB;
  return (
    <View role="tablist" style={[styles.strip, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, icon }, place) => {
        const isShown = place === state.index;
        const color = isShown ? colors.brand : colors.muted;
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isShown}
            onPress={() => navigation.navigate(name)}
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
      })}
    </View>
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
