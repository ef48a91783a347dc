import Dropdown from "./Dropdown";
import FieldFrame from "./FieldFrame";

export default function SelectField({ required, error, hint, frameStyle, ...dropdown }) {
  return (
    <FieldFrame label={dropdown.label} required={required} error={error} hint={hint} style={frameStyle}>
      <Dropdown isWrong={Boolean(error)} {...dropdown} />
    </FieldFrame>
  );
}
