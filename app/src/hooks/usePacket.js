import { useMemo, useState } from "react";
import { builtInTemplates } from "../../../rules/packets/builtInTemplates";
import { packetStanding, signingAttorney } from "../../../rules/packets/packetStanding";
import { inOrderOfFit, misfitsOf } from "../../../rules/packets/packetTemplates";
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

/** The template and attorney for the next packet: those of the last `packet` while they fit, or else the best match. */
export function usePacketChoices(packet) {
  const caseRecord = useOpenCase();
  const { id: userId } = useUser();
  const libraryState = useRead(packetLibraryRead);
  const [picked, setPicked] = useState({});
  const { items = builtInTemplates, attorneys = [] } = libraryState.summary ?? {};
  const templates = useMemo(() => inOrderOfFit(items, caseRecord), [items, caseRecord]);
  const last = templates.find(({ id }) => id === packet?.template.id);
  const usual = last && !misfitsOf(last, caseRecord).length ? last : templates[0];
  return {
    libraryState,
    templates,
    attorneys,
    template: templates.find(({ id }) => id === picked.templateId) ?? usual,
    attorney: signingAttorney(attorneys, { lastId: picked.attorneyId ?? packet?.attorneyId, userId }),
    pick: (choice) => setPicked({ ...picked, ...choice }),
  };
}
