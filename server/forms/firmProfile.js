import sql from "sql-template-tag";

/**
 * `{ name, address, phone, attorneys }`. The address (`street`, `street2`, `city`, `state`, `zip`) is empty until it
 * is entered, and an attorney is `{ id, name, email, barNumber, barState }`.
 */
export async function readFirmProfile(db, firmId) {
  const firm = await db.row(sql`
    select name, coalesce(address, '{}') as address, phone
    from firms left join firm_profiles on firm_id = id where id = ${firmId}`);
  const attorneys = await db.rows(sql`
    select id, display_name as name, email, bar_number as "barNumber", bar_state as "barState"
    from users left join bar_admissions bar on bar.firm_id = users.firm_id and user_id = id
    where users.firm_id = ${firmId} and is_attorney order by created_at, id`);
  return { ...firm, attorneys };
}

export const saveFirmProfile = (db, firmId, { address, phone }) =>
  db.rows(sql`
    insert into firm_profiles (firm_id, address, phone) values (${firmId}, ${JSON.stringify(address ?? {})}, ${phone})
    on conflict (firm_id) do update set address = excluded.address, phone = excluded.phone`);

export const saveBarAdmission = (db, firmId, userId, { barNumber, barState }) =>
  db.rows(sql`
    insert into bar_admissions (firm_id, user_id, bar_number, bar_state)
    values (${firmId}, ${userId}, ${barNumber}, ${barState})
    on conflict (firm_id, user_id) do update set bar_number = excluded.bar_number, bar_state = excluded.bar_state`);
