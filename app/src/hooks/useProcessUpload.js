import { useNavigation } from "@react-navigation/native";
import { inQuotes } from "../../../rules/csv/cells";
import { listInWords } from "../../../rules/text";
import { sendCsv } from "../services/files/csvFiles";
import { ask } from "../services/questions";
import { showToast } from "../services/toast";
import { processesRead } from "../sync/reads/processesRead";
import { useBusyAction } from "./useBusyAction";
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

  const { onPress, busy } = useBusyAction(send, "This file was not uploaded");
  return { upload: (file) => file && onPress(file), isUploading: busy };
}
