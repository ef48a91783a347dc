import { StyleSheet } from "react-native";
import CasePage from "../../components/cases/CasePage";
import Columns from "../../components/common/Columns";
import { layout } from "../../components/common/layout";
import Notice from "../../components/common/Notice";
import Section from "../../components/common/Section";
import TextLink from "../../components/common/TextLink";
import ChecklistPanel from "../../components/documents/ChecklistPanel";
import NeededList from "../../components/documents/NeededList";
import OnFileSection from "../../components/documents/OnFileSection";
import DropZone from "../../components/files/DropZone";
import { useAddFiles } from "../../hooks/useAddFiles";
import { useChecklist } from "../../hooks/useChecklist";
import { useCaseDashboard, useOpenCase } from "../../hooks/useOpenCase";
import { useWorkspace } from "../../hooks/useSession";
import { leadingTo } from "../../navigation/moves";

const NO_CHECKLIST_YET = "The checklist appears once this new case has been sent. You can add files now.";

export default function DocumentsScreen() {
  const { id: caseId } = useOpenCase();
  const { readOnly } = useWorkspace();
  const { items, looseUploads, progress } = useChecklist();
  const hasChecklist = Boolean(useCaseDashboard().summary);
  const askClient = { label: "Ask the client", ...leadingTo("Intake", { caseId }) };

  return (
    <DropZone label="Add to this case" onFiles={useAddFiles()} disabled={readOnly} style={layout.fill}>
      <CasePage>
        {hasChecklist ? <ChecklistPanel progress={progress} /> : <Notice text={NO_CHECKLIST_YET} />}
        <Columns
          first={
            <Section title="Still needed" action={!readOnly && askClient}>
              {hasChecklist && !progress.missing && (
                <Notice tone="green" text="No required document is missing." />
              )}
              <NeededList items={items.filter(({ files }) => !files.length)} />
              {!readOnly && (
                <TextLink
                  label="Add to checklist"
                  icon="add-circle-outline"
                  {...leadingTo("NewDocument", { caseId })}
                  style={styles.addRow}
                />
              )}
            </Section>
          }
          second={
            <OnFileSection items={items.filter(({ files }) => files.length)} looseUploads={looseUploads} />
          }
        />
      </CasePage>
    </DropZone>
  );
}

const styles = StyleSheet.create({
  addRow: { alignSelf: "flex-start", marginVertical: -8 },
});
