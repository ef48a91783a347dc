import { officialForms } from "../../rules/forms/officialForms.js";
import { fileForm } from "../fileForm.js";
import { labelOnlyBlank } from "../memoryApi/memoryOfficialForms.js";

export const sampleOffice = {
  address: { street: "180 N Sample St", street2: "Suite 1400", city: "Chicago", state: "IL", zip: "60601" },
  phone: "(312) 555-0100",
};

export const sampleAdmission = { barNumber: "0000001", barState: "IL" };

export async function seedForms({ admin, attorney }, { prefersCourtBlanks } = {}) {
  async function blankOf(form) {
    if (!admin.origin) return labelOnlyBlank(form);
    // Loaded late, because it reads the disk and the in-memory api runs where there is none.
    const { courtBlank, standInForm } = await import("../forms/blankForms.js");
    return (prefersCourtBlanks && courtBlank(form)) || standInForm(form);
  }

  await admin.put("/firm/profile", sampleOffice);
  await admin.put(`/firm/attorneys/${attorney.user.id}`, sampleAdmission);
  await Promise.all(
    officialForms.map(async (form) => admin.post("/firm/forms", fileForm(admin, await blankOf(form)))),
  );
}
