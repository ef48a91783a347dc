import { useState } from "react";
import { fileTooLarge } from "../../../rules/files/fileTypes";
import { limits } from "../../../rules/limits";
import { countOf } from "../../../rules/text";
import { sendFile } from "../services/files/transfers";
import { showToast } from "../services/toast";
import { firmFormsRead } from "../sync/reads/formReads";
import { explainRefusals } from "./useAddFiles";
import { useWorkspace } from "./useSession";

/** `add(files)` sends blank forms one by one. Meanwhile `progress` is `{ done, total }`. */
export function useAddBlanks() {
  const workspace = useWorkspace();
  const [progress, setProgress] = useState();

  async function send(file) {
    if (file.content.size > limits.blankFormBytes) throw fileTooLarge(limits.blankFormBytes);
    await sendFile(workspace.call, { path: "/firm/forms", file });
  }

  async function add(files) {
    if (!files.length) return;
    const failures = [];
    for (const [done, file] of files.entries()) {
      setProgress({ done, total: files.length });
      await send(file).catch(({ message }) => failures.push({ name: file.name, reason: message }));
    }
    await workspace.refresh(firmFormsRead, { afresh: true });
    setProgress(undefined);
    if (failures.length) explainRefusals(failures);
    if (failures.length < files.length) showToast(`${countOf(files.length - failures.length, "form")} added`);
  }

  return { add, progress };
}
