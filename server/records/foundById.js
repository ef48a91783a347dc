import { UUID } from "../../rules/fields/valueKinds.js";
import { notFound } from "../../rules/problems.js";

/** What `find(id)` gives, or a 404. Text that is no UUID names nothing. */
export async function foundById(noun, id, find) {
  const record = UUID.test(id) && (await find(id));
  if (!record) throw notFound(noun);
  return record;
}
