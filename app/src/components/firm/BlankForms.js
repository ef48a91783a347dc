import { formById, isKnownEdition, officialForms } from "../../../../rules/forms/officialForms";
import { sizes } from "../../constants/theme";
import { useAddBlanks } from "../../hooks/useAddBlanks";
import { useRead } from "../../hooks/useRead";
import { useIsOnline } from "../../hooks/useSynced";
import { chooseFiles } from "../../services/files/pickFiles";
import { showFailure } from "../../services/questions";
import { firmFormsRead } from "../../sync/reads/formReads";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";
import DropZone from "../files/DropZone";
import NotLoaded from "../sync/NotLoaded";
import BlankFormRow from "./BlankFormRow";
import BlankFormsPanel from "./BlankFormsPanel";

const groups = { full: "Filled in from the case", caption: "Caption only, completed by you" };

export default function BlankForms() {
  const state = useRead(firmFormsRead);
  const isOnline = useIsOnline();
  const { add, progress } = useAddBlanks();
  if (!state.summary) return <NotLoaded state={state} what="the forms" />;

  const blanks = state.summary.items;
  const heldCount = blanks.filter(({ formId, edition }) => isKnownEdition(formById(formId), edition)).length;
  const disabled = !isOnline || Boolean(progress);
  const pick = () => chooseFiles().then(add).catch(showFailure);

  return (
    <DropZone
      label="Drop the court's blank PDFs"
      onFiles={add}
      disabled={disabled}
      style={{ gap: sizes.gap }}
    >
      <BlankFormsPanel heldCount={heldCount} progress={progress} disabled={!isOnline} onPick={pick} />
      {Object.entries(groups).map(([fill, title]) => (
        <Section key={fill} title={title}>
          <RowPanel>
            {officialForms
              .filter((form) => form.fill === fill)
              .map((form) => (
                <BlankFormRow
                  key={form.id}
                  form={form}
                  blank={blanks.find(({ formId }) => formId === form.id)}
                  disabled={disabled}
                  onPick={pick}
                />
              ))}
          </RowPanel>
        </Section>
      ))}
    </DropZone>
  );
}
