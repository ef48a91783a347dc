import sql from "sql-template-tag";
import { userColumns } from "../accounts/userSql.js";
import { newInviteCode } from "./inviteCodes.js";

const firmColumns = sql`id, name, invite_code as "inviteCode", created_at as "createdAt"`;
const memberColumns = sql`${userColumns}, created_at as "createdAt"`;

export const findFirm = (db, id) => db.row(sql`select ${firmColumns} from firms where id = ${id}`);

/** Holds off other changes to the firm's members until the transaction ends. */
export const lockFirm = (db, id) =>
  db.row(sql`select ${firmColumns} from firms where id = ${id} for no key update`);

export const findFirmByCode = (db, inviteCode) =>
  db.row(sql`select ${firmColumns} from firms where invite_code = ${inviteCode}`);

export async function anyFirmExists(tx) {
  // Of two people who create the first firm at once, the second waits here and then sees it.
  await tx.rows(sql`select from installation for update`);
  return Boolean(await tx.row(sql`select from firms limit 1`));
}

export const insertFirm = (db, name) =>
  db.row(
    sql`insert into firms (name, invite_code) values (${name}, ${newInviteCode()}) returning ${firmColumns}`,
  );

export const replaceInviteCode = (db, id) =>
  db.row(sql`update firms set invite_code = ${newInviteCode()} where id = ${id} returning ${firmColumns}`);

export const listMembers = (db, firmId, [createdAt, id], count) =>
  db.rows(sql`
    select ${memberColumns} from users
    where firm_id = ${firmId} and (created_at, id) > (${createdAt}, ${id})
    order by created_at, id limit ${count}`);

export const listAdmins = (db, firmId) =>
  db.rows(sql`select ${memberColumns} from users where firm_id = ${firmId} and role = 'admin'`);

export const findMember = (db, firmId, id) =>
  db.row(sql`select ${memberColumns} from users where firm_id = ${firmId} and id = ${id}`);

export const admitMember = (db, firmId, id, { role, isAttorney }) =>
  db.row(sql`
    update users set firm_id = ${firmId}, role = ${role}, is_attorney = ${isAttorney}
    where id = ${id} and firm_id is null returning id`);

export const setMemberRole = (db, firmId, id, { role, isAttorney }) =>
  db.row(sql`
    update users set role = ${role}, is_attorney = ${isAttorney}
    where firm_id = ${firmId} and id = ${id} returning ${memberColumns}`);

export const releaseMember = (db, firmId, id) =>
  db.rows(sql`
    update users set firm_id = null, role = null, is_attorney = false where firm_id = ${firmId} and id = ${id}`);
