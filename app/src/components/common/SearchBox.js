import { StyleSheet } from "react-native";
import { sizes } from "../../constants/theme";
import TextBox from "../forms/TextBox";
import Icon from "./Icon";
import IconButton from "./IconButton";

export default function SearchBox({ label, value, onChange, style, ...rest }) {
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" size={18} style={styles.icon} />}
      trailing={
        value !== "" && (
          <IconButton label="Clear search" icon="close-circle" size={18} onPress={() => onChange("")} />
        )
      }
      boxStyle={[styles.box, style]}
      style={styles.input}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  box: { minHeight: sizes.touch + 2 },
  icon: { marginLeft: 12 },
  input: { paddingLeft: 8, paddingRight: 0 },
});
