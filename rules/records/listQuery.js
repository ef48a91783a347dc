import { z } from "zod/v3";
import { UUID } from "../fields/valueKinds.js";
import { limits } from "../limits.js";
import { invalid } from "../problems.js";

const PAGE_SIZE_HINT = `A page holds 1 to ${limits.largestPageSize} items.`;

const paging = {
  limit: z.coerce
    .number({ message: PAGE_SIZE_HINT })
    .int(PAGE_SIZE_HINT)
    .min(1, PAGE_SIZE_HINT)
    .max(limits.largestPageSize, PAGE_SIZE_HINT)
    .default(limits.pageSize),
  cursor: z.string().optional(),
};

export const idFilter = z.string().regex(UUID, "An id must be a UUID.").optional();

/** A function that checks a list's query string: `limit`, `cursor` and the given filters. Empty ones are ignored. */
export function listQuery(filters) {
  const schema = z.object({ ...paging, ...filters });
  function check(query) {
    const { data, error } = schema.safeParse(
      Object.fromEntries(Object.entries(query).filter(([, value]) => value !== "")),
    );
    if (error) throw invalid(Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message])));
    return data;
  }
  return Object.assign(check, { schema });
}

export const pagingQuery = listQuery({});

export const caseRecordsQuery = listQuery({ caseId: idFilter });
