import { StyleSheet } from "react-native";
import { formatTypedMoney, parseMoney } from "../../../../rules/money";
import { colors } from "../../constants/theme";
import Words from "../common/Words";
import TextField from "./TextField";

function tidied(typed) {
  const cents = parseMoney(typed);
  return Number.isSafeInteger(cents) && formatTypedMoney(cents);
}

/** Dollars, typed in any usual way. Leaving the field shows how they were read. */
export default function MoneyField(props) {
  const sign = (
    <Words aria-hidden color={colors.muted} style={styles.sign}>
      $
    </Words>
  );
  return <TextField tidied={tidied} leading={sign} style={styles.input} {...props} />;
}

const styles = StyleSheet.create({
  sign: { marginLeft: 12 },
  input: { paddingLeft: 4 },
});
