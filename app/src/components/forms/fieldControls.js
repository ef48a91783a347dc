import { offeredOptions } from "../../../../rules/fields/answers";
import { calendarControls } from "../events/calendarControls";
import CheckField from "./CheckField";
import DateField from "./DateField";
import MoneyField from "./MoneyField";
import PasswordField from "./PasswordField";
import SelectField from "./SelectField";
import SsnField from "./SsnField";
import TextField from "./TextField";
import YesNoField from "./YesNoField";

const lineWith = (props) => ({ Control: TextField, isLine: true, props: () => props });
const digits = lineWith({ inputMode: "numeric" });

const textKeys = ({ isProse = false, isVerbatim }) => ({
  autoCapitalize: (isProse && "sentences") || (isVerbatim ? "none" : "words"),
  autoCorrect: isProse,
});

// The decimal keypad has no minus sign.
const moneyKeys = ({ signed }) =>
  signed ? { keyboardType: "numbers-and-punctuation" } : { inputMode: "decimal" };

/** The control for each kind of value (rules/fields/valueKinds.js). In an `isLine` control, Enter and Next move on. */
export const fieldControls = {
  ...calendarControls,
  text: { Control: TextField, isLine: true, props: textKeys },
  longText: { Control: TextField, props: () => ({ multiline: true }) },
  email: lineWith({ inputMode: "email", autoCapitalize: "none", autoCorrect: false }),
  phone: lineWith({ inputMode: "tel" }),
  state: lineWith({ autoCapitalize: "characters", autoCorrect: false }),
  zip: digits,
  ein: digits,
  lastFour: digits,
  wholeNumber: digits,
  ssn: { Control: SsnField, isLine: true },
  money: { Control: MoneyField, isLine: true, props: moneyKeys },
  password: { Control: PasswordField, isLine: true },
  date: { Control: DateField, isLine: true },
  flag: { Control: CheckField },
  choice: { Control: SelectField, props: (field, context) => ({ options: offeredOptions(field, context) }) },
  yesNo: { Control: YesNoField },
  rowLink: { Control: SelectField },
};
