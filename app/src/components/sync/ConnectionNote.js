import { useIsOnline } from "../../hooks/useSynced";
import Notice from "../common/Notice";

/** Says, while offline, why something is disabled. `what` begins the sentence: "Filing". */
export default function ConnectionNote({ what }) {
  return (
    !useIsOnline() && (
      <Notice tone="amber" icon="cloud-offline-outline" text={`${what} needs a connection.`} />
    )
  );
}
