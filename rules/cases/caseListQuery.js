import { z } from "zod/v3";
import { limits } from "../limits.js";
import { listQuery } from "../records/listQuery.js";
import { statusLabels } from "./caseStatus.js";

export const caseListQuery = listQuery({
  q: z
    .string()
    .max(limits.searchCharacters, `Search for at most ${limits.searchCharacters} characters.`)
    .trim()
    .optional(),
  chapter: z.enum(["7", "11", "13"]).transform(Number).optional(),
  status: z.enum(Object.keys(statusLabels)).optional(),
  sort: z.literal("recent").optional(),
});
