import { addressAt } from "./sampleCreditors.js";

// Sample data: the streets are made up, and the phone numbers are in the range kept for fiction.

const towns = {
  ilnb: ["312", "Chicago", "IL", "60629", "Cook"],
  ilcb: ["217", "Springfield", "IL", "62704", "Sangamon"],
  ilsb: ["618", "Belleville", "IL", "62220", "St. Clair"],
  innb: ["574", "South Bend", "IN", "46614", "St. Joseph"],
  insb: ["317", "Indianapolis", "IN", "46219", "Marion"],
  wieb: ["414", "Milwaukee", "WI", "53207", "Milwaukee"],
  wiwb: ["608", "Madison", "WI", "53711", "Dane"],
};
const streets = ["Alder St", "Linden Ave", "Quarry Rd", "Sycamore Ln", "Wren Ct", "Fulton Pl", "Orchard Way"];

/** The `number`th address in a district. */
export const addressIn = (district, number) =>
  addressAt(`${418 + number * 137} ${streets[number % streets.length]}`, ...towns[district].slice(1));

export const phoneIn = (district, number) => `(${towns[district][0]}) 555-01${42 + number}`;

/** What the debtor step asks of people and companies alike. */
export const debtorIn = (district, number) => ({
  phone: phoneIn(district, number),
  address: addressIn(district, number),
  venue: "longest",
  hasEarlierCases: false,
  hasRelatedCases: false,
  hasHazard: false,
});
