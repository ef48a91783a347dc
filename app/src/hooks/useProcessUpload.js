import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { inQuotes } from "../../../rules/csv/cells";
import { listInWords } from "../../../rules/text";
import { sendCsv } from "../services/files/csvFiles";
import { ask, showFailure } from "../services/questions";
import { showToast } from "../services/toast";
import { processesRead } from "../sync/reads/processesRead";
import { useWorkspace } from "./useSession";

const tellOfUnused = (columns) =>
  ask({
    title: "Some columns were not used",
    message: `The process was saved without ${listInWords(columns.map(inQuotes))}. The sample file shows the columns that are read.`,
    icon: "warning-outline",
    tone: "amber",
    answers: [{ label: "OK" }],
  });

/** `upload(file)` makes a process of a CSV file, and opens it for review. */
export function useProcessUpload() {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const [isUploading, setUploading] = useState(false);

  async function send(file) {
    const { id, unusedColumns } = await sendCsv(workspace, {
      path: "/imports/processes",
      file,
      key: workspace.newId(),
    });
    await workspace.refresh(processesRead, { afresh: true });
    if (navigation.isFocused()) navigation.navigate("EditProcess", { processId: id });
    if (unusedColumns.length) tellOfUnused(unusedColumns);
    else showToast("Process uploaded");
  }

  async function upload(file) {
    if (!file) return;
    setUploading(true);
    await send(file).catch((error) => void showFailure(error, "This file was not uploaded"));
    setUploading(false);
  }

  return { upload, isUploading };
}
