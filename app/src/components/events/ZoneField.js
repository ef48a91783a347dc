import { useState } from "react";
import { eventKind } from "../../../../rules/calendar/eventKind";
import { zoneNames } from "../../../../rules/calendar/zones";
import { displayValue } from "../../../../rules/fields/valueKinds";
import { deviceZone } from "../../utils/when";
import SelectField from "../forms/SelectField";

/** The courts' zones, the device's, and the event's own. */
export default function ZoneField(field) {
  const [offered] = useState(() => [...Object.keys(zoneNames), deviceZone(), field.value]);
  const options = [...new Set([...offered, field.value])].map((value) => ({
    value,
    label: displayValue(eventKind.fields.timeZone, value),
  }));
  return <SelectField options={options} {...field} />;
}
