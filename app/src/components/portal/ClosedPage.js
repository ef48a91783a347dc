import { endsTheLink } from "../../services/portal/openPortal";
import EmptyState from "../common/EmptyState";
import Page from "../common/Page";
import FirmHeading from "./FirmHeading";

const ALL_KEPT = "The answers that you gave are kept.";
const SOME_UNSENT = "Your latest changes could not be saved, but your earlier answers are kept.";

/** Says why the questionnaire cannot be shown, and what to do about it. */
export default function ClosedPage({ error, firmName, hasUnsent, onRetry }) {
  const comfort = error.status === 410 ? ` ${hasUnsent ? SOME_UNSENT : ALL_KEPT}` : "";
  const look = endsTheLink(error)
    ? {
        icon: "unlink-outline",
        title: error.status === 410 ? "This link no longer works" : "This link does not work",
      }
    : {
        icon: "cloud-offline-outline",
        title: "We could not open your questionnaire",
        action: { label: "Try again", onPress: onRetry },
      };
  return (
    <Page narrow bar={<FirmHeading firmName={firmName} />}>
      <EmptyState tone="amber" hint={error.message + comfort} {...look} />
    </Page>
  );
}
