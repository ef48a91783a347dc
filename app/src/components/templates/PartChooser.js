import { usualDocumentNames } from "../../../../rules/packets/packetDocuments";
import { partKey, partWords, reviewPages } from "../../../../rules/packets/packetParts";
import { obstacleToPart, publicForms } from "../../../../rules/packets/packetTemplates";
import Chooser from "./Chooser";

export const partKindWords = {
  file: "Your firm's PDF",
  document: "The case's document",
  matrix: "From the debts",
  review: "Typeset for review",
};

const icons = {
  file: "business-outline",
  document: "document-attach-outline",
  form: "document-text-outline",
  matrix: "mail-outline",
  review: "reader-outline",
};

const documentNamed = (name) => ({ kind: "document", name });

/** Offers whatever could join a template's `parts`. */
export default function PartChooser({ parts, files, ...chooser }) {
  const asOption = (part) => {
    const { title, label = partKindWords[part.kind] } = partWords(part, files);
    const obstacle = obstacleToPart(part, parts);
    return {
      key: partKey(part),
      value: part,
      icon: icons[part.kind],
      title,
      subtitle: obstacle ?? label,
      disabled: Boolean(obstacle),
    };
  };
  const offered = [
    ...files.map(({ id }) => ({ kind: "file", id })),
    ...publicForms.map(({ id }) => ({ kind: "form", id })),
    { kind: "matrix" },
    ...usualDocumentNames.map(documentNamed),
    ...Object.keys(reviewPages).map((id) => ({ kind: "review", id })),
  ];
  return (
    <Chooser
      title="Add a part"
      options={offered.map(asOption).filter(({ disabled }) => !disabled)}
      optionNamed={(name) => asOption(documentNamed(name))}
      {...chooser}
    />
  );
}
