import { documentKind } from "../../../../rules/documents/documentKind";
import ActionButton from "../../components/common/ActionButton";
import EmptyState from "../../components/common/EmptyState";
import FilterTabs from "../../components/common/FilterTabs";
import Page from "../../components/common/Page";
import TopBar from "../../components/common/TopBar";
import FileToolbar from "../../components/documents/FileToolbar";
import NeededList from "../../components/documents/NeededList";
import FileViewer from "../../components/files/FileViewer";
import ShareButtons from "../../components/files/ShareButtons";
import RecordGate from "../../components/sync/RecordGate";
import { useChecklist } from "../../hooks/useChecklist";
import { useDocumentActions } from "../../hooks/useDocumentActions";
import { useGoBack } from "../../hooks/useGoBack";
import { useCaseDashboard } from "../../hooks/useOpenCase";
import { useOpenedFile } from "../../hooks/useOpenedFile";
import { useWorkspace } from "../../hooks/useSession";
import { sourceOf } from "../../utils/documentSource";

/** One file, among the others of its checklist `item`. An upload that waits without a row has no item. */
function OpenFile({ file, item, navigation }) {
  const { readOnly } = useWorkspace();
  const { setReviewed, deleteFile } = useDocumentActions();
  const goBack = useGoBack();
  const opened = useOpenedFile(sourceOf(file));
  const row = item?.row ?? file;
  const files = item ? [...item.files, ...item.uploads] : [file];
  const canChange = !readOnly && !file.upload;
  const isReviewed = file.status === "reviewed";

  const edit = {
    label: "Edit",
    icon: "create-outline",
    onPress: () => navigation.navigate("EditDocument", { caseId: file.caseId, recordId: file.id }),
  };
  const footer = (
    <>
      <ShareButtons file={opened.file} />
      {canChange && (
        <ActionButton
          label={isReviewed ? "Undo review" : "Mark reviewed"}
          variant={isReviewed ? "secondary" : "primary"}
          share
          onPress={() => setReviewed(file, !isReviewed)}
        />
      )}
    </>
  );

  async function remove() {
    if ((await deleteFile(file, item)) && files.length === 1) goBack();
  }

  return (
    <Page
      narrow
      scrolls={false}
      bar={<TopBar title={row.name} exit="back" action={canChange && edit} />}
      footer={footer}
    >
      {files.length > 1 && (
        <FilterTabs
          label="Files"
          options={files.map(({ id, name, fileName }) => ({
            value: id,
            label: id === row.id ? fileName : name,
          }))}
          value={file.id}
          onChange={(recordId) => navigation.setParams({ recordId })}
        />
      )}
      <FileToolbar file={file} row={row} onDelete={remove} />
      <FileViewer opened={opened} />
    </Page>
  );
}

/** `document` may be gone by now: deleted, or an upload that has become one of its row's files. */
function DocumentInItsRow({ document, navigation }) {
  const { items, looseUploads } = useChecklist();
  const { id, parentId, upload } = document;
  const item = items.find(({ row }) => [id, parentId, upload?.rowId].includes(row.id));
  const candidates = item ? [...item.files, ...item.uploads] : looseUploads.filter((each) => each.id === id);
  const file =
    candidates.find((each) => each.id === id) ??
    candidates.findLast(({ fileName }) => fileName === upload?.name) ??
    candidates[0];
  if (file) return <OpenFile file={file} item={item} navigation={navigation} />;
  return (
    <Page narrow bar={<TopBar title={document.name} exit="back" />}>
      {item ? (
        <NeededList items={[item]} />
      ) : (
        <EmptyState
          icon="trash-outline"
          tone="grey"
          title="This file is gone"
          hint="It was deleted or discarded."
        />
      )}
    </Page>
  );
}

export default function DocumentScreen({ route, navigation }) {
  return (
    <RecordGate kind={documentKind} id={route.params.recordId} title="Document" state={useCaseDashboard()}>
      {(document) => <DocumentInItsRow document={document} navigation={navigation} />}
    </RecordGate>
  );
}
