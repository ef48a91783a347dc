import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { districtById } from "../../../../rules/districts";
import { formById } from "../../../../rules/forms/officialForms";
import { creditorMatrix, matrixEntries } from "../../../../rules/packets/creditorMatrix";
import { trusteeItems } from "../../../../rules/packets/packetDocuments";
import { countOf } from "../../../../rules/text";
import { colors } from "../../constants/theme";
import { useBusyAction } from "../../hooks/useBusyAction";
import { useIsOnline } from "../../hooks/useSynced";
import { contentOfBytes } from "../../services/files/fileContent";
import { waysToShare } from "../../services/files/shareFile";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";

const SSN_FORM = formById("b121");
const MATRIX_FILE = { name: "Creditor.txt", mediaType: "text/plain" };
const { handOn, icon: shareIcon } = waysToShare.at(-1);

/** What is never part of the public PDF. */
export default function SeparateFiles({ facts: { workflow, items }, choices: { template, libraryState } }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { id: caseId, district } = workflow.caseRecord;
  const addressCount = useMemo(() => matrixEntries(workflow).length, [workflow]);
  const paperCount = trusteeItems(template, items).length;
  const lacksSsnForm = libraryState.summary?.blanks.every(({ formId }) => formId !== SSN_FORM.id);
  const shareMatrix = useBusyAction(async () => {
    const bytes = new TextEncoder().encode(creditorMatrix(workflow));
    await handOn({ ...MATRIX_FILE, content: contentOfBytes(bytes, MATRIX_FILE) });
  });

  return (
    <Section title="Separate files">
      <RowPanel>
        {SSN_FORM.neededFor(workflow) && (
          <ListRow
            icon="lock-closed-outline"
            title={`${SSN_FORM.label}, with the full SSN`}
            subtitle={
              lacksSsnForm ? "Your firm has not added this form's blank" : "Made on request, and never stored"
            }
            disabled={!isOnline || lacksSsnForm}
            onPress={() => navigation.navigate("PacketFile", { caseId, file: "ssn-statement" })}
          />
        )}
        <ListRow
          icon="briefcase-outline"
          title="Trustee packet"
          subtitle={
            paperCount
              ? `${countOf(paperCount, "document")}, kept from the court`
              : "No tax return, ID, pay stub or bank statement yet"
          }
          disabled={!isOnline || !paperCount}
          onPress={() =>
            navigation.navigate("PacketFile", { caseId, file: "trustee", templateId: template.id })
          }
        />
        <ListRow
          icon="mail-outline"
          title={MATRIX_FILE.name}
          subtitle={`${countOf(addressCount, "address", "addresses")}, set out for ${districtById(district).shortName}`}
          trailing={<Icon name={shareIcon} color={colors.brand} />}
          disabled={!addressCount}
          onPress={() => shareMatrix.onPress()}
        />
      </RowPanel>
    </Section>
  );
}
