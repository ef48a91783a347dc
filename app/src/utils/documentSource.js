import { JPEG, nameToSaveAs, PDF } from "../../../rules/files/fileTypes";

/** Where a document's file comes from, for `workspace.files.open`. A picture comes as a JPEG that any device shows. */
export function sourceOf({ id, caseId, name, storagePath, mediaType: storedType, upload }) {
  if (upload)
    return { waitingAs: id, name: nameToSaveAs(name, upload.mediaType), mediaType: upload.mediaType };
  const mediaType = storedType === PDF ? PDF : JPEG;
  return {
    path: `/cases/${caseId}/documents/${id}/preview`,
    keepAs: nameToSaveAs(storagePath.split("/").at(-1), mediaType),
    name: nameToSaveAs(name, mediaType),
    mediaType,
  };
}
