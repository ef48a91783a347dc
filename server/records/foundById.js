import { notFound } from "../../rules/problems.js";
import { isId } from "../../rules/records/versions.js";

/** What `find(id)` gives, or a 404. Text that is no UUID names nothing. */
export async function foundById(noun, id, find) {
  const record = isId(id) && (await find(id));
  if (!record) throw notFound(noun);
  return record;
}
