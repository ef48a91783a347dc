import { roleLabels } from "../../../../rules/permissions";
import Pill from "../common/Pill";

const roleTones = { admin: "violet", attorney: "blue", staff: "grey" };

export default function RolePills({ member: { role, isAttorney } }) {
  const roles = new Set(isAttorney ? [role, "attorney"] : [role]);
  return [...roles].map((name) => <Pill key={name} label={roleLabels[name]} tone={roleTones[name]} />);
}
