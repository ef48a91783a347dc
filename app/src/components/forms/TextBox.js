import { useState } from "react";
import { StyleSheet } from "react-native";
import { colors, typefaces } from "../../constants/theme";
import { Box, drawInput } from "../common/primitives";
import { controlStyles } from "./controlStyles";

export default function TextBox({
  leading,
  trailing,
  isWrong = false,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...rest
}) {
  const [isFocused, setFocused] = useState(false);
  const noting = (focused, listener) => (event) => {
    setFocused(focused);
    listener?.(event);
  };
  return (
    <Box
      style={[
        controlStyles.box,
        boxStyle,
        isFocused && controlStyles.focused,
        isWrong && controlStyles.wrong,
      ]}
    >
      {leading}
      {drawInput({
        "aria-invalid": isWrong,
        autoComplete: "off",
        placeholderTextColor: colors.muted,
        onFocus: noting(true, onFocus),
        onBlur: noting(false, onBlur),
        style: [styles.input, rest.multiline && styles.multiline, style],
        ...rest,
      })}
      {trailing}
    </Box>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: 10,
    fontFamily: typefaces.regular,
    fontSize: 16,
    color: colors.ink,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 132, lineHeight: 23, textAlignVertical: "top" },
});
