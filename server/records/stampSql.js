import sql from "sql-template-tag";

// What the tables of all versioned records share.

export const stampColumns = sql`
  version, created_at as "createdAt", updated_at as "updatedAt", updated_by_name as "updatedByName"`;

export const nextStamp = (actor) => sql`
  version = version + 1, updated_at = next_instant(updated_at), updated_by_name = ${actor.displayName}`;

/** For what the server changes by itself. The version stays, so that nobody's waiting edit conflicts with it. */
export const quietStamp = sql`updated_at = next_instant(updated_at)`;
