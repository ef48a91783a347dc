import { batchSchema } from "../../../rules/batch.js";
import { limits } from "../../../rules/limits.js";
import { fromZod } from "../fieldSchemas.js";
import { anything, arrayOf, count, noted, object } from "../shapes.js";

export const batch = {
  tag: "Batches",
  calls: {
    "POST /batch": {
      summary: "Send several writes",
      notes: `Up to ${limits.writesInBatch} JSON writes, run in order. Each has its own transaction, and its \`key\` is its Idempotency-Key.`,
      body: fromZod(batchSchema),
      gives: object({
        answers: arrayOf(
          object({ status: count }, { body: noted(anything, "What the write would be answered alone.") }),
        ),
      }),
    },
  },
};
