import { useState } from "react";
import { countOf } from "../../../../rules/text";
import { usePortal, usePortalValue } from "../../hooks/usePortal";
import { confirmAction, showFailure } from "../../services/questions";
import Notice from "../common/Notice";
import Section from "../common/Section";
import AnswerSections from "../intake/AnswerSections";
import PortalFrame from "./PortalFrame";

const QUESTION = {
  title: "Send your answers?",
  message: "After this you can still send documents, but you will need to ask us to change an answer.",
  icon: "paper-plane-outline",
  action: "Send",
  cancel: "Not yet",
};

export default function ReviewPage() {
  const { submit, goTo } = usePortal();
  const [isSending, setSending] = useState(false);
  const needed = usePortalValue("documents").filter(({ files }) => !files.length);
  const changing = ({ name, ask }) => ({
    label: "Change",
    "aria-label": `Change: ${ask}`,
    onPress: () => goTo(name),
  });

  async function send() {
    if (!(await confirmAction(QUESTION))) return;
    setSending(true);
    await submit().then(
      () => goTo("documents"),
      (error) => showFailure(error, "Your answers were not sent"),
    );
    setSending(false);
  }

  return (
    <PortalFrame
      title="Check your answers"
      lead="It is fine if some are missing. We will go over everything with you."
      action={{ label: "Send answers", busy: isSending, onPress: send }}
    >
      <AnswerSections
        filer={usePortalValue("filer")}
        answers={usePortalValue("answers")}
        forClient
        actionFor={changing}
      />
      <Section title="Documents" action={changing({ name: "documents", ask: "Documents" })}>
        {needed.length ? (
          <Notice
            tone="amber"
            icon="document-outline"
            title={`${countOf(needed.length, "document")} still to send`}
            text={needed.map(({ name }) => name).join("\n")}
          />
        ) : (
          <Notice tone="green" text="We have every document that we asked for." />
        )}
      </Section>
    </PortalFrame>
  );
}
