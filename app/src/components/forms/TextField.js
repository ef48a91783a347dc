import FieldFrame from "./FieldFrame";
import TextBox from "./TextBox";

export default function TextField({
  label,
  required,
  error,
  hint,
  value,
  onChange,
  frameStyle,
  badge,
  disabled,
  children,
  ...rest
}) {
  return (
    <FieldFrame label={label} required={required} error={error} hint={hint} badge={badge} style={frameStyle}>
      <TextBox
        aria-label={label}
        aria-required={required}
        isWrong={Boolean(error)}
        readOnly={disabled}
        value={value ?? ""}
        onChangeText={onChange}
        {...rest}
      />
      {children}
    </FieldFrame>
  );
}
