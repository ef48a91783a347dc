import { barFields, checkChange, officeFields } from "../../rules/forms/firmProfileFields.js";
import { lockFirm } from "../firms/firmSql.js";
import { foundById } from "../records/foundById.js";
import { readFirmProfile, saveBarAdmission, saveFirmProfile } from "./firmProfile.js";

async function lockedProfile(db, { firmId }) {
  await lockFirm(db, firmId);
  return readFirmProfile(db, firmId);
}

async function changeOffice({ db, actor, body }) {
  const profile = await lockedProfile(db, actor);
  const office = checkChange(officeFields, profile, body);
  await saveFirmProfile(db, actor.firmId, office);
  return { ...profile, ...office };
}

async function changeBarAdmission({ db, actor, params, body }) {
  const { attorneys } = await lockedProfile(db, actor);
  const attorney = await foundById("attorney", params.userId, (userId) =>
    attorneys.find(({ id }) => id === userId.toLowerCase()),
  );
  const admission = checkChange(barFields, attorney, body);
  await saveBarAdmission(db, actor.firmId, attorney.id, admission);
  return { ...attorney, ...admission };
}

export const profileRoutes = [
  { method: "get", path: "/firm/profile", handle: ({ db, actor }) => readFirmProfile(db, actor.firmId) },
  { method: "put", path: "/firm/profile", permission: "manageFirm", handle: changeOffice },
  { method: "put", path: "/firm/attorneys/:userId", permission: "manageFirm", handle: changeBarAdmission },
];
