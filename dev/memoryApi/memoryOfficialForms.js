import { barFields, checkChange, officeFields } from "../../rules/forms/firmProfileFields.js";
import { identifyForm } from "../../rules/forms/identifyForm.js";
import { newId, nextInstant } from "./memoryRecords.js";

/** All that this api needs of a blank, since it reads a file as plain text. */
export const labelOnlyBlank = ({ id, number, edition }) => ({
  name: `${id}-sample.pdf`,
  bytes: Uint8Array.from(`%PDF- Official Form ${number} ${edition ?? "12/15"}`, (letter) =>
    letter.charCodeAt(0),
  ),
});

const blanksOf = ({ records, actor }) => records.table(`blanks of ${actor.firmId}`);

function profileOf({ state, records, actor: { firmId } }) {
  const saved = records.table("profiles");
  const attorneys = [...state.users.values()]
    .filter(({ user }) => user.firmId === firmId && user.isAttorney)
    .map(({ user: { id, displayName, email } }) => ({
      id,
      name: displayName,
      email,
      barNumber: null,
      barState: null,
      ...saved.get(id),
    }));
  return { name: state.firms.get(firmId).name, address: {}, phone: null, ...saved.get(firmId), attorneys };
}

function change({ records, body }, id, fields, current) {
  const values = checkChange(fields, current, body);
  records.table("profiles").set(id, values);
  return { ...current, ...values };
}

const changeOffice = (request) => change(request, request.actor.firmId, officeFields, profileOf(request));

function changeBarAdmission(request) {
  const attorney = profileOf(request).attorneys.find(({ id }) => id === request.params.userId);
  return change(request, attorney.id, barFields, attorney);
}

function addBlank(request) {
  const { name, bytes } = request.body.file;
  const { form, edition } = identifyForm(String.fromCharCode(...bytes.slice(0, 1000)));
  const blank = { id: newId(), formId: form.id, edition, fileName: name, addedAt: nextInstant() };
  blanksOf(request).set(form.id, blank);
  return blank;
}

function removeBlank(request) {
  const blanks = blanksOf(request);
  blanks.forEach(({ id, formId }) => id === request.params.id && blanks.delete(formId));
}

const permission = "manageFirm";

export const memoryOfficialForms = {
  routes: [
    { method: "get", path: "/firm/profile", handle: profileOf },
    { method: "put", path: "/firm/profile", permission, handle: changeOffice },
    { method: "put", path: "/firm/attorneys/:userId", permission, handle: changeBarAdmission },
    {
      method: "get",
      path: "/firm/forms",
      handle: (request) => ({ items: [...blanksOf(request).values()], next: null }),
    },
    { method: "post", path: "/firm/forms", permission, status: 201, handle: addBlank },
    { method: "delete", path: "/firm/forms/:id", permission, status: 204, handle: removeBlank },
  ],
};
