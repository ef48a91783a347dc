import fs from "node:fs/promises";
import { isAbsent, isForReview } from "../../rules/packets/packetParts.js";
import { publicWorkflow } from "../../rules/packets/publicWorkflow.js";
import { countOf } from "../../rules/text.js";
import { captionedBlank } from "../forms/fillForm.js";
import { assemble, blaming, UnusableFile } from "./pdf/assemble.js";
import { readFields } from "./pdf/firmForm.js";

// The list travels with every answer that opens the case.
const MOST_LISTED = 100;

const FOR_REVIEW = {
  front: {
    kind: "Filing packet, for review",
    notice:
      "The pages in this style are typeset from the case's answers, for the firm and its client to check. They are not the court's official forms, and cannot be filed in their place.",
  },
  footer: "Prepared for review. This page is not an official form.",
};

const FOR_TRUSTEE = {
  front: {
    kind: "Documents for the trustee",
    notice:
      "These papers may show whole Social Security and account numbers. Send them to the trustee only, by the trustee's secure method. Never file them with the court.",
  },
  footer: "Confidential. Not for the court's public record.",
};

// The parser warns with pieces of the file, which must not reach the log.
console.warn = () => {};

const jobs = {
  async packet({ place, ...input }) {
    const { parts } = input;
    const needsCover = parts.some(isForReview) || parts.every((part) => isAbsent(part) || part.isApart);
    const { bytes, pageCount, toComplete } = await assemble({ ...input, ...(needsCover && FOR_REVIEW) });
    await fs.writeFile(place, bytes, { mode: 0o600, flush: true });
    const unlisted = toComplete.splice(MOST_LISTED).length;
    if (unlisted) toComplete.push(`And ${countOf(unlisted, "more line")}.`);
    return { sizeBytes: bytes.length, pageCount, toComplete };
  },
  trustee: (input) => assemble({ ...input, ...FOR_TRUSTEE }),
  part: ({ part, ...input }) => assemble({ ...input, parts: [{ ...part, isApart: false }] }),
  captioned: async ({ formId, place, facts }) => ({
    bytes: await captionedBlank(formId, await fs.readFile(place), facts),
  }),
  fields: async ({ place, title }) => ({
    fields: await fs.readFile(place).then(readFields).catch(blaming(title)),
  }),
};

export default async function runJob({ job, facts, ...input }) {
  try {
    return await jobs[job]({
      ...input,
      facts: facts && { ...facts, workflow: publicWorkflow(facts.workflow) },
    });
  } catch (error) {
    if (error instanceof UnusableFile) return { fault: error.message };
    throw error;
  }
}
