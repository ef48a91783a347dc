import FieldFrame from "./FieldFrame";
import TextBox from "./TextBox";

/** On leaving the field, `tidied(text)` may give a better spelling of what is typed. */
export default function TextField({
  label,
  required,
  error,
  hint,
  value,
  onChange,
  onBlur,
  tidied,
  frameStyle,
  badge,
  disabled,
  children,
  ...rest
}) {
  function leave(event) {
    // In a browser `value` can be a key behind.
    const typed = event?.nativeEvent.text ?? value ?? "";
    const tidy = tidied?.(typed);
    if (tidy && tidy !== typed) onChange(tidy);
    onBlur?.();
  }
  return (
    <FieldFrame label={label} required={required} error={error} hint={hint} badge={badge} style={frameStyle}>
      <TextBox
        aria-label={label}
        aria-required={required}
        isWrong={Boolean(error)}
        readOnly={disabled}
        value={value ?? ""}
        onChangeText={onChange}
        onBlur={leave}
        {...rest}
      />
      {children}
    </FieldFrame>
  );
}
