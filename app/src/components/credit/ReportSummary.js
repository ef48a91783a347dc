import { standingOf } from "../../../../rules/credit/creditAccounts";
import { BUREAUS } from "../../../../rules/credit/creditRequest";
import { sumOf } from "../../../../rules/money";
import { countOf, listInWords } from "../../../../rules/text";
import { whenInSentence } from "../../utils/when";
import Divider from "../common/Divider";
import IconLine from "../common/IconLine";
import Notice from "../common/Notice";
import Pill from "../common/Pill";
import Row from "../common/Row";
import TotalPanel from "../workflow/TotalPanel";

function bureauPill(bureau, warnings) {
  const warning = warnings.find((candidate) => candidate.bureau === bureau);
  if (!warning) return { label: bureau, tone: "green", icon: "checkmark" };
  return warning.kind === "frozen"
    ? { label: `${bureau} frozen`, tone: "amber", icon: "snow-outline" }
    : { label: `${bureau} missing`, tone: "amber", icon: "remove-circle-outline" };
}

export default function ReportSummary({ report, accounts }) {
  const { source, warnings, consentFrom, requestedAt, requestedByName } = report;
  const owing = accounts.filter((account) => standingOf(account) === "owing");
  return (
    <>
      <TotalPanel
        label={`${countOf(owing.length, "account")} with a balance`}
        cents={sumOf(owing, (account) => account.balanceCents)}
      >
        <Row wrap gap={6}>
          {BUREAUS.map((bureau) => (
            <Pill key={bureau} {...bureauPill(bureau, warnings)} />
          ))}
        </Row>
        <Divider />
        <IconLine
          icon="shield-checkmark-outline"
          lines={0}
          text={`${source === "upload" ? "Uploaded" : "Ordered"} by ${requestedByName} ${whenInSentence(requestedAt)}, with the consent of ${listInWords(consentFrom)}`}
        />
      </TotalPanel>
      {warnings.map(({ text }) => (
        <Notice key={text} tone="amber" text={text} />
      ))}
    </>
  );
}
