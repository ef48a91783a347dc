import { useState } from "react";
import { isAbsent, isForReview } from "../../../../rules/packets/packetParts";
import { useFolded } from "../../hooks/useFolded";
import { dotted } from "../../utils/when";
import ListRow from "../common/ListRow";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";
import NotLoaded from "../sync/NotLoaded";
import BlankNotice from "./BlankNotice";
import PartDialog from "./PartDialog";

const sourceLooks = {
  filled: { words: "Filled in", icon: "document-text-outline", tone: "green" },
  uploaded: { words: "Uploaded", icon: "document-attach-outline", tone: "green" },
  firm: { words: "Your firm's PDF", icon: "business-outline", tone: "green" },
  typeset: { words: "From the debts", icon: "mail-outline", tone: "green" },
  review: { words: "Typeset for review", icon: "reader-outline", tone: "blue" },
  missing: { icon: "cloud-upload-outline", tone: "amber" },
  withheld: { words: "Private: it goes to the trustee only", icon: "lock-closed-outline", tone: "grey" },
};

/** The parts that the chosen template gives this case, with those that are missing first. */
export default function PacketParts({ choices: { plan, libraryState } }) {
  const [openKey, setOpenKey] = useState();
  const present = useFolded(plan?.filter((part) => !isAbsent(part)) ?? [], 4);
  if (!plan) return <NotLoaded state={libraryState} what="your firm's templates" cards={2} />;
  const opened = plan.find(({ key }) => key === openKey);

  function rowOf(part) {
    const { words, ...look } = sourceLooks[isForReview(part) ? "review" : part.source];
    const takesUpload = part.kind === "form" || (part.kind === "document" && part.source !== "withheld");
    return (
      <ListRow
        key={part.key}
        {...look}
        title={part.title}
        subtitle={dotted(part.label, words, part.isApart && "Filed separately")}
        onPress={takesUpload ? () => setOpenKey(part.key) : undefined}
      />
    );
  }

  const sectionOf = (title, parts, action) =>
    parts.length > 0 && (
      <Section title={title} action={action}>
        <RowPanel>{parts.map(rowOf)}</RowPanel>
      </Section>
    );

  return (
    <>
      {plan.some((part) => part.kind === "form" && isForReview(part)) && (
        <BlankNotice text="Without the court's blank forms, the petition and schedules are typeset for review only." />
      )}
      {sectionOf("Still to add", plan.filter(isAbsent))}
      {sectionOf("In the packet", present.shown, present.action)}
      {opened && <PartDialog part={opened} onDismiss={() => setOpenKey(undefined)} />}
    </>
  );
}
