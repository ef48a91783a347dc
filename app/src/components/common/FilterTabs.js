import { memo } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { colors, sizes } from "../../constants/theme";
import Tappable from "./Tappable";
import Words from "./Words";

/** Underlined tabs over a list. `options` are `{ value, label }`. */
export default memo(function FilterTabs({ label, options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tabs}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value ?? option.label}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isChosen && styles.chosen]}
          >
            <Words
              weight={isChosen ? "semibold" : "regular"}
              color={isChosen ? colors.brand : colors.muted}
              style={styles.label}
            >
              {option.label}
            </Words>
          </Tappable>
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touch,
    paddingHorizontal: 14,
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: 3,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.brand },
  label: { fontSize: 15 },
});
