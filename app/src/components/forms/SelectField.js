import Dropdown from "./Dropdown";
import FieldFrame from "./FieldFrame";

export default function SelectField({ required, error, hint, badge, frameStyle, ...dropdown }) {
  return (
    <FieldFrame
      label={dropdown.label}
      required={required}
      error={error}
      hint={hint}
      badge={badge}
      style={frameStyle}
    >
      <Dropdown isWrong={Boolean(error)} {...dropdown} />
    </FieldFrame>
  );
}
