import { isBeingOrdered } from "../../../../rules/credit/creditRequest";
import { colors } from "../../constants/theme";
import { clockTime, dayInWords, dotted, whenInSentence } from "../../utils/when";
import AwaitingPartner from "../cases/AwaitingPartner";
import Notice from "../common/Notice";
import Words from "../common/Words";

/** A report that is on its way, or that came to nothing. */
export default function AttemptNotice({ attempt }) {
  const { status, message, orderId, requestedAt, requestedByName } = attempt;
  if (isBeingOrdered(attempt)) {
    const text = `${requestedByName} ordered it ${whenInSentence(requestedAt)}. It can take a minute, and you can leave this screen.`;
    return <AwaitingPartner title="Report requested" text={text} />;
  }
  const notice =
    status === "failed"
      ? { tone: "red", title: "The report failed", text: message }
      : {
          tone: "amber",
          title: "Still requested",
          text: `The uploaded file says that ${orderId ? `order ${orderId}` : "the order"} was not ready. Upload the finished report once the vendor has it.`,
        };
  return (
    <Notice {...notice}>
      <Words size="tiny" color={colors.muted}>
        {dotted(`${dayInWords(requestedAt)} ${clockTime(requestedAt)}`, "The case is unchanged")}
      </Words>
    </Notice>
  );
}
