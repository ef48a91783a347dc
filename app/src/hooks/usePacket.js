import { useMemo, useState } from "react";
import { builtInTemplates } from "../../../rules/packets/builtInTemplates";
import { planPacket } from "../../../rules/packets/packetParts";
import { packetStanding, signingAttorney } from "../../../rules/packets/packetStanding";
import { inOrderOfFit, misfitsOf } from "../../../rules/packets/packetTemplates";
import { checkRequirements } from "../../../rules/packets/requirements";
import { packetLibraryRead } from "../sync/reads/packetReads";
import { useChecklist } from "./useChecklist";
import { useNow } from "./useNow";
import { useCaseDashboard, useOpenCase } from "./useOpenCase";
import { useRead } from "./useRead";
import { useUser } from "./useSession";
import { useWorkflow } from "./useWorkflow";

/**
 * The open case's latest `packet`, how it stands (`document`, `isCurrent`, `hasPetition`, `unmet`), and the `facts`
 * that the packet's rules read. My waiting edits count, so an edit made offline outdates it at once.
 */
export function usePacket() {
  const workflow = useWorkflow();
  const { items } = useChecklist();
  const { instant: now } = useNow();
  const packet = useCaseDashboard().summary?.packet;
  return useMemo(() => {
    const facts = { workflow, items, now };
    const standing = packetStanding(packet, facts);
    return { ...standing, facts, packet: standing.document && packet };
  }, [workflow, items, now, packet]);
}

/**
 * The next packet: its `template` and `attorney`, which are the last packet's while they fit, its `requirements` and,
 * once the firm's library is on the device, its `plan`.
 */
export function usePacketChoices({ packet, facts }) {
  const caseRecord = useOpenCase();
  const { id: userId } = useUser();
  const libraryState = useRead(packetLibraryRead);
  const [picked, setPicked] = useState({});
  const { items = builtInTemplates, attorneys = [] } = libraryState.summary ?? {};
  const templates = useMemo(() => inOrderOfFit(items, caseRecord), [items, caseRecord]);
  const last = templates.find(({ id }) => id === packet?.template.id);
  const usual = last && !misfitsOf(last, caseRecord).length ? last : templates[0];
  const template = templates.find(({ id }) => id === picked.templateId) ?? usual;
  const requirements = useMemo(() => checkRequirements(template, facts), [template, facts]);
  return {
    libraryState,
    templates,
    attorneys,
    template,
    requirements,
    plan: libraryState.summary && planPacket(template, facts, libraryState.summary),
    attorney: signingAttorney(attorneys, { lastId: picked.attorneyId ?? packet?.attorneyId, userId }),
    pick: (choice) => setPicked({ ...picked, ...choice }),
  };
}
