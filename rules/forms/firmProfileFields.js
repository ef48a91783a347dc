import { validValues } from "../fields/checkFields.js";
import { address, STAFF_ONLY, text, typed } from "../fields/fieldMakers.js";
import { applyPatch } from "../patches.js";

// What Part 7 of the petition prints.

export const officeFields = {
  address: address("Address", STAFF_ONLY),
  phone: typed("phone", "Phone", STAFF_ONLY),
};

export const barFields = {
  barNumber: text("Bar number", STAFF_ONLY, { max: 30, isVerbatim: true }),
  barState: typed("state", "State of the bar", STAFF_ONLY),
};

export const checkChange = (fields, current, patch) => validValues(fields, applyPatch(current, patch));
