import { z } from "zod/v3";
import { limits } from "./limits.js";
import { invalid, tooLarge } from "./problems.js";

export const batchSchema = z.object({
  writes: z.array(
    z.object({
      method: z.enum(["POST", "PUT", "DELETE"]),
      path: z.string().regex(/^[\w/-]+$/),
      key: z.string().regex(/^[ -~]+$/),
      query: z.object({ version: z.number().optional() }).optional(),
      body: z.record(z.unknown()).default({}),
    }),
  ),
});

const NOT_WRITES = "Send a list of writes, each with a method, a path and a key.";

/** The writes in a batch's body. */
export function writesIn(body) {
  if (body.writes?.length > limits.writesInBatch)
    throw tooLarge(`A batch holds at most ${limits.writesInBatch} writes.`);
  const { data, error } = batchSchema.safeParse(body);
  if (error) throw invalid({ [error.issues[0].path.join(".")]: NOT_WRITES });
  return data.writes;
}
