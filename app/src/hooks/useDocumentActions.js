import { confirmAction, showFailure } from "../services/questions";
import { showToast } from "../services/toast";
import { sourceOf } from "../utils/documentSource";
import { useWorkspace } from "./useSession";

/** What can be done to a document with one tap. Each says what came of it, and resolves true if it was done. */
export function useDocumentActions() {
  const workspace = useWorkspace();
  const change = (document, changes) => workspace.update("document", document, changes);

  async function report(work, message) {
    try {
      await work;
      showToast(message);
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    }
  }

  return {
    setRequired: (row, required) =>
      report(change(row, { required }), required ? "Marked required" : "Marked not required"),

    setReviewed: (file, isReviewed) =>
      report(
        change(file, { status: isReviewed ? "reviewed" : "received" }),
        isReviewed ? "Marked reviewed" : "Marked not reviewed",
      ),

    async deleteFile(file, { row, files }) {
      const consequence = row.required && files.length === 1 ? ` “${row.name}” will be missing again.` : "";
      const isConfirmed = await confirmAction({
        title: "Delete this file?",
        message: `${file.fileName} is deleted for the whole firm.${consequence}`,
        action: "Delete",
        destructive: true,
      });
      if (!isConfirmed) return false;
      const keepsRow = file.id === row.id && (row.required || Boolean(row.checklistKey) || files.length > 1);
      const deletion = keepsRow ? change(file, { fileName: null }) : workspace.remove("document", file);
      return report(
        deletion.then(() => workspace.files.forget(sourceOf(file))),
        "Deleted",
      );
    },
  };
}
