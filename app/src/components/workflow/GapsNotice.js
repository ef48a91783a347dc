import { formatCount } from "../../../../rules/text";
import Notice from "../common/Notice";

const LISTED = 5;

/** What the schedules still need, from rules/workflow/progress.js. */
export default function GapsNotice({ gaps }) {
  if (!gaps.length) return null;
  const lines =
    gaps.length > LISTED + 1
      ? [...gaps.slice(0, LISTED), `and ${formatCount(gaps.length - LISTED)} more`]
      : gaps;
  return <Notice tone="amber" title="Still needed" text={lines.join("\n")} />;
}
