import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { hiddenSsn, isSsnMask } from "../../../../rules/fields/ssnMasks";
import { colors } from "../../constants/theme";
import { showFailure } from "../../services/questions";
import TextLink from "../common/TextLink";
import TextField from "./TextField";

const SHOWN_FOR = 30_000;

/** A saved number shows only its last four digits, and stays until another is typed. `reveal()` fetches all of it. */
export default function SsnField({ value, onChange, reveal, disabled, hint, ...rest }) {
  const isSaved = isSsnMask(value);
  const [mask, setMask] = useState("");
  const [shown, setShown] = useState();
  if ((isSaved || value === "") && value !== mask) setMask(value);

  useEffect(() => {
    const timer = shown && setTimeout(() => setShown(undefined), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [shown]);

  const toggle = () =>
    shown
      ? setShown(undefined)
      : reveal().then(setShown, (error) => showFailure(error, "The number cannot be shown"));

  return (
    <TextField
      inputMode="numeric"
      autoCorrect={false}
      value={isSaved ? (shown ?? "") : value}
      onChange={(text) => onChange(text.trim() ? text : mask)}
      disabled={disabled || Boolean(shown)}
      placeholder={isSaved ? hiddenSsn(value) : undefined}
      placeholderTextColor={colors.ink}
      hint={
        shown
          ? "The case's history records that you saw this."
          : (mask && "To replace it, type the whole number.") || hint
      }
      trailing={
        isSaved &&
        reveal && <TextLink label={shown ? "Hide" : "Show"} onPress={toggle} style={styles.toggle} />
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: 12 },
});
