import { foundById } from "../records/foundById.js";
import { findCase, lockCase } from "./caseSql.js";

/** The case in a route's path, or a 404. */
export const requestedCase = ({ db, actor, params }) =>
  foundById("case", params.id, (id) => findCase(db, actor, id));

export const lockRequestedCase = ({ db, actor, params }) =>
  foundById("case", params.id, (id) => lockCase(db, actor, id));
