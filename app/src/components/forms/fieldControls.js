import { calendarControls } from "../events/calendarControls";
import CheckField from "./CheckField";
import DateField from "./DateField";
import PasswordField from "./PasswordField";
import SelectField from "./SelectField";
import TextField from "./TextField";

/** The control for each kind of value (rules/fields/valueKinds.js). In an `isLine` control, Enter and Next move on. */
export const fieldControls = {
  ...calendarControls,
  text: { Control: TextField, isLine: true, props: () => ({ autoCapitalize: "words", autoCorrect: false }) },
  longText: { Control: TextField, props: () => ({ multiline: true }) },
  email: {
    Control: TextField,
    isLine: true,
    props: () => ({ inputMode: "email", autoCapitalize: "none", autoCorrect: false }),
  },
  password: { Control: PasswordField, isLine: true },
  date: { Control: DateField, isLine: true },
  flag: { Control: CheckField },
  choice: { Control: SelectField, props: ({ options }) => ({ options }) },
};
