import { useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import SelectDropdown from "react-native-select-dropdown";
import { filterByWords } from "../../../../rules/search";
import { colors, corners, shadows, sizes, tones, typefaces } from "../../constants/theme";
import { useFocusableFrame } from "../../hooks/useFocusableFrame";
import { useMenuPlace } from "../../hooks/useMenuPlace";
import { focusDialogInput, revealControl } from "../../services/focus";
import Icon from "../common/Icon";
import { layout } from "../common/layout";
import Words from "../common/Words";
import { controlStyles, opensChooser } from "./controlStyles";

const WORTH_SEARCHING = 15;

/** The library reports no closing by Escape, and its search box takes the focus for good. */
function OpenChevron({ frame }) {
  useEffect(() => {
    const giveFocusBack = () => frame.current && revealControl(frame.current);
    return giveFocusBack;
  }, [frame]);
  return <Icon name="chevron-up" size={18} color={colors.ink} />;
}

/** Picks one of `options` (`{ value, label, keywords }`). A long list can be searched. */
export default function Dropdown({
  ref,
  label,
  options,
  value,
  onChange,
  placeholder = "Choose",
  isWrong,
  disabled,
  shownAs,
  style,
}) {
  const [query, setQuery] = useState("");
  const frame = useFocusableFrame(ref);
  const [place, findPlace] = useMenuPlace(frame, options.length);
  const matching = useMemo(
    () => filterByWords(options, query, (option) => `${option.label} ${option.keywords ?? ""}`),
    [options, query],
  );
  const chosen = options.find((option) => option.value === value);
  const isSearchable = options.length > WORTH_SEARCHING;

  // The library draws the props and children of these two on touchables of its own, which drop `role` on a phone.
  const renderButton = (_item, isOpen) => (
    <View
      accessibilityRole="combobox"
      aria-label={label}
      {...opensChooser}
      accessibilityValue={{ text: chosen?.label }}
      style={[controlStyles.box, styles.button, isWrong && controlStyles.wrong, style]}
    >
      {shownAs ?? (
        <Words lines={1} color={chosen ? colors.ink : colors.muted} style={layout.fill}>
          {chosen?.label ?? placeholder}
        </Words>
      )}
      {isOpen ? <OpenChevron frame={frame} /> : <Icon name="chevron-down" size={18} color={colors.ink} />}
    </View>
  );
  const renderItem = (option) => (
    <View accessibilityRole="button" style={[styles.option, option === chosen && styles.chosen]}>
      <Words weight={option === chosen ? "semibold" : "regular"} style={layout.fill}>
        {option.label}
      </Words>
      {option === chosen && <Icon name="checkmark" size={18} color={tones.blue.text} />}
    </View>
  );

  function onOpen() {
    setQuery("");
    findPlace();
    if (isSearchable) focusDialogInput();
  }

  return (
    <View ref={frame} collapsable={false}>
      <SelectDropdown
        data={matching}
        onSelect={(option) => onChange(option.value)}
        renderButton={renderButton}
        renderItem={renderItem}
        onFocus={onOpen}
        disabled={disabled}
        disableAutoScroll
        statusBarTranslucent
        dropdownOverlayColor={colors.clear}
        dropdownStyle={{ ...styles.menu, ...place }}
        search={isSearchable || undefined}
        onChangeSearchInputText={setQuery}
        searchPlaceHolder="Search"
        searchPlaceHolderColor={colors.muted}
        searchInputTxtColor={colors.ink}
        searchInputStyle={styles.search}
        searchInputTxtStyle={styles.searchText}
        renderSearchInputLeftIcon={() => <Icon name="search-outline" size={18} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 12, gap: 8, justifyContent: "space-between" },
  menu: { borderRadius: corners.control, backgroundColor: colors.surface, boxShadow: shadows.raised },
  option: {
    minHeight: sizes.touch,
    paddingHorizontal: 12,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
  },
  chosen: { backgroundColor: colors.tint },
  search: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.line },
  searchText: { fontFamily: typefaces.regular, fontSize: 16, outlineStyle: "solid", outlineWidth: 0 },
});
