import { useMemo } from "react";
import { checklistItems, checklistProgress } from "../../../rules/documents/checklist";
import { useOpenCase } from "./useOpenCase";
import { useRecords } from "./useSynced";

/**
 * The open case's `items` (see checklistItems), each with the `uploads` on their way to it, the `looseUploads` that
 * have no row, and the `progress`. An upload counts only once the server has it.
 */
export function useChecklist() {
  const documents = useRecords("document", useOpenCase().id);
  return useMemo(() => {
    const waiting = documents.filter(({ upload }) => upload);
    const items = checklistItems(documents.filter(({ upload }) => !upload)).map((item) => ({
      ...item,
      uploads: waiting.filter(({ upload }) => upload.rowId === item.row.id),
    }));
    const placed = new Set(items.flatMap(({ uploads }) => uploads));
    return {
      items,
      looseUploads: waiting.filter((each) => !placed.has(each)),
      progress: checklistProgress(items),
    };
  }, [documents]);
}
