import { dotted, shortWhen } from "../../utils/when";
import IconLine from "../common/IconLine";

export default function CaseDateLine({ record }) {
  return <IconLine icon="time-outline" text={dotted("Updated", shortWhen(record.updatedAt))} />;
}
