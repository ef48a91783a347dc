import { sampleCases } from "./sampleCases.js";

// Made-up records for the stand-in tools. The matters are cases that the sample firm has; the contacts are new to it.

export const sampleMatters = Object.values(sampleCases)
  .slice(0, 5)
  .map(({ debtorName: name, jointDebtorName, chapter, district }, place) => ({
    id: `M-${1041 + place}`,
    name,
    jointDebtorName,
    chapter,
    district,
    phone: `(312) 555-01${60 + place}`,
  }));

export const sampleContacts = [
  {
    id: "C-301",
    firstName: "Renée",
    lastName: "Castellano",
    phone: "(773) 555-0118",
    email: "renee.castellano@example.com",
    address: { street: "418 Alder Court", city: "Berwyn", state: "IL", zip: "60402" },
  },
  { id: "C-302", name: "Harold Pruitt", chapter: "Ch. 13", phone: "(708) 555-0171" },
  { id: "C-303", name: "Imani Sutherland", email: "imani.sutherland@example.com" },
];
