import { z } from "zod/v3";
import { UUID } from "../../rules/fields/valueKinds.js";
import { unreadable } from "../../rules/problems.js";

// A cursor is the place of a page's last item in its list's order, such as [createdAt, id].

export const cursorId = z.string().regex(UUID);
const cursorInstant = z.string().datetime().regex(/^[12]/);
export const instantAndId = z.tuple([cursorInstant, cursorId]);

export const BEFORE_ALL = ["-infinity", "00000000-0000-0000-0000-000000000000"];
export const AFTER_ALL = ["infinity", BEFORE_ALL[1]];

export function readCursor(cursor, schema) {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url")));
  } catch {
    throw unreadable("The cursor is not one that this list gave out.");
  }
}

/** A list's answer, from up to `limit + 1` rows. */
export function pageOf(rows, limit, placeOf) {
  const items = rows.slice(0, limit);
  const next =
    rows.length > limit ? Buffer.from(JSON.stringify(placeOf(items.at(-1)))).toString("base64url") : null;
  return { items, next };
}

/** The answer of a list that is short enough to have no pages. */
export const wholeList = (items) => ({ items, next: null });

/** A page of `rowsAfter([createdAt, id], count)`. */
export async function oldestFirstPage({ cursor, limit }, rowsAfter) {
  const rows = await rowsAfter(readCursor(cursor, instantAndId) ?? BEFORE_ALL, limit + 1);
  return pageOf(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}
