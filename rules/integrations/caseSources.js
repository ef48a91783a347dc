/** The providers that bring cases in, and what each calls one of its records. */
export const caseSources = {
  practice: { noun: "matter", collection: "matters" },
  crm: { noun: "contact", collection: "contacts" },
};

export const SYNC_EVERY_MINUTES = 15;

export const bringsCases = (provider) => Object.hasOwn(caseSources, provider);
