import { StyleSheet } from "react-native";
import { formatTypedMoney, parseMoney } from "../../../../rules/money";
import { colors } from "../../constants/theme";
import Words from "../common/Words";
import TextField from "./TextField";

/** Dollars, typed in any usual way. Leaving the field shows how they were read. */
export default function MoneyField({ value, onChange, onBlur, ...rest }) {
  function tidy() {
    const cents = parseMoney(value ?? "");
    if (Number.isSafeInteger(cents)) onChange(formatTypedMoney(cents));
    onBlur?.();
  }
  const sign = (
    <Words aria-hidden color={colors.muted} style={styles.sign}>
      $
    </Words>
  );
  return (
    <TextField
      value={value}
      onChange={onChange}
      onBlur={tidy}
      leading={sign}
      style={styles.input}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  sign: { marginLeft: 12 },
  input: { paddingLeft: 4 },
});
