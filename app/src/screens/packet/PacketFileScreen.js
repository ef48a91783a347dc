import { nameToSaveAs, PDF } from "../../../../rules/files/fileTypes";
import { formById } from "../../../../rules/forms/officialForms";
import Notice from "../../components/common/Notice";
import Page from "../../components/common/Page";
import TopBar from "../../components/common/TopBar";
import FileViewer from "../../components/files/FileViewer";
import ShareButtons from "../../components/files/ShareButtons";
import { useLeavesNoFiles } from "../../hooks/useLeavesNoFiles";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useOpenedFile } from "../../hooks/useOpenedFile";

const PRIVATE = { tone: "amber", icon: "lock-closed-outline" };

function describe({ file, templateId }) {
  if (file === "trustee") {
    const notice = { ...PRIVATE, text: "For the trustee only. Never file it with the court." };
    return { title: "Trustee packet", ending: file, query: { templateId }, notice };
  }
  if (file === "ssn-statement") {
    const notice = {
      ...PRIVATE,
      text: "It shows the full SSN. It is not stored, and History notes that you made it.",
    };
    return { title: "Form 121", ending: file, notice };
  }
  const notice = { text: "The caption is filled in. Complete the rest in a PDF reader, then upload it." };
  return { title: formById(file)?.label ?? "Form", ending: `forms/${encodeURIComponent(file)}`, notice };
}

/** A PDF that the server makes on request, and that this device does not keep. */
export default function PacketFileScreen({ route }) {
  useLeavesNoFiles();
  const { id: caseId, debtorName } = useOpenCase();
  const { title, ending, query, notice } = describe(route.params);
  const opened = useOpenedFile({
    path: `/cases/${caseId}/packet/${ending}`,
    query,
    name: nameToSaveAs(`${title}, ${debtorName}`, PDF),
    mediaType: PDF,
  });
  return (
    <Page
      narrow
      scrolls={false}
      bar={<TopBar title={title} exit="back" />}
      footer={<ShareButtons file={opened.file} />}
    >
      {!opened.error && <Notice {...notice} />}
      <FileViewer opened={opened} />
    </Page>
  );
}
