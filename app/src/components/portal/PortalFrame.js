import { questionnaire } from "../../../../rules/intake/questionnaire";
import { usePortal, usePortalValue } from "../../hooks/usePortal";
import ActionButton from "../common/ActionButton";
import Page from "../common/Page";
import { StepStrip } from "../workflow/StepCircles";
import PageIntro from "./PageIntro";
import PortalBar from "./PortalBar";
import { sectionWords } from "./portalWords";

const circles = questionnaire.map(({ name }) => ({ name, label: sectionWords[name].label }));
const pages = [...circles.map(({ name }) => name), "documents", "review"];

function Circles({ onChoose }) {
  const { page } = usePortal();
  const finished = usePortalValue("finishedSections");
  return (
    <StepStrip
      label="Parts of the questionnaire"
      steps={circles}
      current={circles.find(({ name }) => name === page)}
      standingOf={({ name }) => (finished.includes(name) ? "complete" : "ahead")}
      onChoose={({ name }) => onChoose(name)}
    />
  );
}

/**
 * A page of the questionnaire, between its circles and its Back and Continue. `onLeave(move, isContinuing)` may hold a
 * move back, `action` takes the place of Continue, and `notice` stands over the buttons.
 */
export default function PortalFrame({ title, lead, onLeave = (move) => move(), action, notice, children }) {
  const { page, goTo } = usePortal();
  const place = pages.indexOf(page);
  const leaveFor = (target, isContinuing = false) => onLeave(() => goTo(target), isContinuing);
  return (
    <Page
      narrow
      bar={
        <>
          <PortalBar />
          <Circles onChoose={leaveFor} />
        </>
      }
      footer={
        <>
          {notice}
          {place > 0 && (
            <ActionButton label="Back" variant="secondary" share onPress={() => leaveFor(pages[place - 1])} />
          )}
          <ActionButton label="Continue" share onPress={() => leaveFor(pages[place + 1], true)} {...action} />
        </>
      }
    >
      <PageIntro title={title} lead={lead} />
      {children}
    </Page>
  );
}
