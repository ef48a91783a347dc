import { formatMoney } from "../../../../rules/money";
import { countOf } from "../../../../rules/text";
import { assetTitle } from "../../../../rules/workflow/assetFields";
import { usePortal, usePortalValue } from "../../hooks/usePortal";
import { usePortalForm } from "../../hooks/usePortalForm";
import ListRow from "../common/ListRow";
import RowPanel from "../common/RowPanel";
import Words from "../common/Words";
import { fieldControls } from "../forms/fieldControls";
import FieldParts from "../forms/FieldParts";
import FormFailure from "../forms/FormFailure";
import { assetIcon } from "../workflow/rowLooks";
import MonthlyPayNote from "./MonthlyPayNote";
import PortalFrame from "./PortalFrame";
import { sectionWords } from "./portalWords";

/** What a phone can fill in about its owner. */
const AUTOFILL = {
  firstName: "given-name",
  middleName: "additional-name",
  lastName: "family-name",
  phone: "tel",
  email: "email",
  "address.street": "address-line1",
  "address.street2": "address-line2",
  "address.city": "address-level2",
  "address.state": "address-level1",
  "address.zip": "postal-code",
};

const rowIcons = { assets: assetIcon, debts: () => "card-outline", jobs: () => "briefcase-outline" };

function rowLook(name, row) {
  const cents = row.valueCents ?? row.amountCents;
  return {
    icon: rowIcons[name.split(".").at(-2)]?.(row),
    aside: Number.isInteger(cents) && <Words weight="semibold">{formatMoney(cents)}</Words>,
  };
}

const ownedThings = (context) => [
  ...Object.entries(context.assets).map(([value, asset]) => ({
    value,
    label: assetTitle(asset, context) ?? "Item",
  })),
  { value: "", label: "Something else" },
];

const controlPropsIn =
  (form) =>
  (name, { kind }) => ({
    ...(fieldControls[kind].isLine && {
      autoComplete: AUTOFILL[name] ?? "off",
      // On a phone, Enter must not turn the page.
      enterKeyHint: "next",
      onSubmitEditing: () => form.moveOnFrom(name),
      onBlur: () => (form.getValues(name) || form.getFieldState(name).error) && form.trigger(name),
    }),
    ...(kind === "rowLink" && { options: ownedThings(form.context) }),
    ...(name.endsWith(".grossCents") && {
      children: <MonthlyPayNote form={form} name={name.replace(".grossCents", "")} />,
    }),
  });

function PaperworkLink({ onPress }) {
  const needed = usePortalValue("documents").filter(({ files }) => !files.length).length;
  return (
    needed > 0 && (
      <RowPanel>
        <ListRow
          icon="camera-outline"
          title={`We also need ${countOf(needed, "document")}`}
          subtitle="Send now, or after the questions"
          onPress={onPress}
        />
      </RowPanel>
    )
  );
}

export default function QuestionsPage({ step }) {
  const { saver, goTo } = usePortal();
  const form = usePortalForm(step);
  const { title, lead, companyTitle = title, companyLead = lead } = sectionWords[step.name];
  const isCompany = form.context.caseRecord.debtorKind === "company";

  const leave = (move, isContinuing) =>
    form.submitWith(() => {
      form.save();
      if (isContinuing) saver.finish(step.name);
      move();
    });

  return (
    <PortalFrame
      title={isCompany ? companyTitle : title}
      lead={isCompany ? companyLead : lead}
      onLeave={leave}
      notice={<FormFailure form={form} />}
    >
      {step.name === "debtor" && <PaperworkLink onPress={() => leave(() => goTo("documents"))} />}
      <FieldParts form={{ ...form, propsFor: controlPropsIn(form), rowLook }} parts={step.parts} />
    </PortalFrame>
  );
}
