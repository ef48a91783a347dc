import { useState } from "react";
import { barFields, officeFields } from "../../../../rules/forms/firmProfileFields";
import { addressLine, joined } from "../../../../rules/forms/printedText";
import { colors } from "../../constants/theme";
import { useRead } from "../../hooks/useRead";
import { useIsOnline } from "../../hooks/useSynced";
import { firmProfileRead } from "../../sync/reads/formReads";
import Avatar from "../common/Avatar";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";
import Words from "../common/Words";
import NotLoaded from "../sync/NotLoaded";
import ProfileDialog from "./ProfileDialog";

const officeEditor = (firm) => ({
  title: "Address",
  subtitle: firm.name,
  icon: "business-outline",
  fields: officeFields,
  values: firm,
  path: "/firm/profile",
});

const barEditor = (attorney) => ({
  title: attorney.name,
  subtitle: attorney.email,
  icon: "ribbon-outline",
  fields: barFields,
  values: attorney,
  path: `/firm/attorneys/${attorney.id}`,
});

export default function FirmProfile() {
  const state = useRead(firmProfileRead);
  const isOnline = useIsOnline();
  const [editor, setEditor] = useState();
  if (!state.summary) return <NotLoaded state={state} what="the firm's details" />;
  const firm = state.summary;
  const opening = (chosen) => (isOnline ? () => setEditor(chosen) : undefined);

  return (
    <>
      <Words size="small" color={colors.muted}>
        These are printed under the attorney’s signature on the petition.
      </Words>
      <RowPanel>
        <ListRow
          icon="business-outline"
          title={firm.name}
          subtitle={`${addressLine(firm.address) || "Add the address"}\n${firm.phone ?? "Add the phone number"}`}
          onPress={opening(officeEditor(firm))}
        />
      </RowPanel>
      <Section title="Attorneys">
        {firm.attorneys.length === 0 && (
          <Notice text="The firm has no attorney yet. Give someone that role under Members and roles." />
        )}
        <RowPanel>
          {firm.attorneys.map((attorney) => (
            <ListRow
              key={attorney.id}
              leading={<Avatar name={attorney.name} size={40} />}
              title={attorney.name}
              subtitle={
                attorney.barNumber
                  ? joined([`Bar number ${attorney.barNumber}`, attorney.barState], " · ")
                  : "Add the bar number"
              }
              onPress={opening(barEditor(attorney))}
            />
          ))}
        </RowPanel>
      </Section>
      {editor && <ProfileDialog {...editor} onDismiss={() => setEditor(undefined)} />}
    </>
  );
}
