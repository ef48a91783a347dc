import { prepareDocument } from "../services/files/prepareDocument";
import { ask } from "../services/questions";
import { showToast } from "../services/toast";
import { useOpenCase } from "./useOpenCase";
import { useWorkspace } from "./useSession";

export const explainRefusals = (refused) =>
  ask({
    title: refused.length === 1 ? "This file was not added" : `${refused.length} files were not added`,
    message: refused.map(({ name, reason }) => `${name}\n${reason}`).join("\n\n"),
    icon: "alert-circle-outline",
    tone: "red",
    answers: [{ label: "OK" }],
  });

/** Gives `addFiles(files)`, which queues picked files for the open case, under a checklist `row` if there is one. */
export function useAddFiles(row) {
  const workspace = useWorkspace();
  const { id: caseId } = useOpenCase();

  async function queue(picked) {
    const { name, mediaType, content } = await prepareDocument(picked);
    const id = workspace.newId();
    const upload = { name, mediaType, sizeBytes: content.size, rowId: row?.id };
    await workspace.files.hold(id, content, () => workspace.create("document", id, { caseId, name, upload }));
  }

  return async (files) => {
    const refused = [];
    for (const file of files)
      await queue(file).catch(({ message }) => refused.push({ name: file.name, reason: message }));
    if (refused.length) explainRefusals(refused);
    else if (files.length) showToast(row ? `Saved to ${row.name}` : "Saved");
  };
}
