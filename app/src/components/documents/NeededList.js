import { useState } from "react";
import { useAddFiles } from "../../hooks/useAddFiles";
import { useDocumentActions } from "../../hooks/useDocumentActions";
import { useWorkspace } from "../../hooks/useSession";
import { leadingTo } from "../../navigation/moves";
import Row from "../common/Row";
import RowPanel from "../common/RowPanel";
import TextLink from "../common/TextLink";
import PickButtons from "../files/PickButtons";
import ChecklistRow from "./ChecklistRow";

function RowActions({ row, onPicked }) {
  const { setRequired } = useDocumentActions();
  const addFiles = useAddFiles(row);

  function add(files) {
    onPicked();
    return addFiles(files);
  }

  return (
    <>
      <PickButtons onFiles={add} />
      <Row apart wrap>
        <TextLink
          label={row.required ? "Mark not required" : "Mark required"}
          onPress={() => setRequired(row, !row.required)}
        />
        <TextLink label="Edit" {...leadingTo("EditDocument", { caseId: row.caseId, recordId: row.id })} />
      </Row>
    </>
  );
}

/**
 * The rows with no file yet, the required ones first. The first starts open for uploading. Once it is filled no other
 * takes its place unasked, or a second page would be filed under the wrong row.
 */
export default function NeededList({ items }) {
  const { readOnly } = useWorkspace();
  const [chosenId, setChosenId] = useState();
  const required = items.filter(({ row }) => row.required);
  const open = chosenId ? items.find(({ row }) => row.id === chosenId) : required[0];
  return (
    <RowPanel>
      {[...required, ...items.filter(({ row }) => !row.required)].map((item) => (
        <ChecklistRow
          key={item.row.id}
          item={item}
          {...(!readOnly && { "aria-expanded": item === open, onPress: () => setChosenId(item.row.id) })}
        >
          {item === open && !readOnly && (
            <RowActions row={item.row} onPicked={() => setChosenId(item.row.id)} />
          )}
        </ChecklistRow>
      ))}
    </RowPanel>
  );
}
