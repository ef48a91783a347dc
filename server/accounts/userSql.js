import sql from "sql-template-tag";

export const userColumns = sql`
  users.id, users.email, users.display_name as "displayName", users.firm_id as "firmId", users.role,
  users.is_attorney as "isAttorney"`;

export const findUser = (db, id) =>
  db.row(sql`
    select ${userColumns}, users.created_at as "createdAt", firms.name as "firmName"
    from users left join firms on firms.id = users.firm_id
    where users.id = ${id}`);

export const findLogin = (db, email) =>
  db.row(sql`select id, password_hash as "passwordHash" from users where email = ${email}`);

export const insertUser = (db, { email, displayName, passwordHash }) =>
  db.row(sql`
    insert into users (email, display_name, password_hash) values (${email}, ${displayName}, ${passwordHash})
    on conflict (email) do nothing returning id`);

export const renameUser = (db, id, displayName) =>
  db.rows(sql`update users set display_name = ${displayName} where id = ${id}`);

export const setPasswordHash = (db, id, passwordHash) =>
  db.rows(sql`update users set password_hash = ${passwordHash} where id = ${id}`);
