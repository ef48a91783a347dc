import { statusLabels } from "../../../../rules/cases/caseStatus";
import Pill from "../common/Pill";

const looks = {
  draft: { tone: "grey", icon: "create-outline" },
  intake: { tone: "teal", icon: "mail-outline" },
  preparing: { tone: "blue", icon: "construct-outline" },
  ready: { tone: "green", icon: "checkmark-circle-outline" },
  filed: { tone: "violet", icon: "ribbon-outline" },
  closed: { tone: "grey", icon: "archive-outline" },
};

export default function StatusPill({ status }) {
  return <Pill label={statusLabels[status]} {...looks[status]} />;
}
