import { StyleSheet } from "react-native";
import { isSomeoneElses } from "../../../../rules/credit/creditAccounts";
import { formatMoney } from "../../../../rules/money";
import { colors, tones } from "../../constants/theme";
import { useOpenCase } from "../../hooks/useOpenCase";
import { dotted } from "../../utils/when";
import IconLine from "../common/IconLine";
import { layout } from "../common/layout";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import Words from "../common/Words";

export const balanceInWords = ({ balanceCents }) =>
  balanceCents === null ? "Unknown" : formatMoney(balanceCents);

const addressLine = ({ street, city, state, zip }) =>
  [street, city, [state, zip].filter(Boolean).join(" ")].filter(Boolean).join(", ");

const bureauName = ({ bureau }) => (bureau === "Merged" ? "Several bureaus" : bureau || "Bureau not given");

function ownerOf({ owners }, { joint, debtorName, jointDebtorName }) {
  if (!joint) return undefined;
  if (owners.length > 1) return "Both debtors";
  return owners[0] === "spouse" ? jointDebtorName : debtorName;
}

function cautionsAbout(account, caseRecord) {
  const { duplicateOf: debt, ownership } = account;
  return [
    debt && `Likely duplicate of ${debt.creditorName}, ${formatMoney(debt.amountCents)}`,
    isSomeoneElses(account, caseRecord) && "In the name of someone who is not filing",
    ownership === "AuthorizedUser" && "An authorized user, who may not owe it",
  ].filter(Boolean);
}

/** What the report says of one account. */
export default function AccountFacts({ account }) {
  const caseRecord = useOpenCase();
  const { creditor, purpose, accountLast4, address, lines, isImported } = account;
  const disagree = lines.some(({ balanceCents }) => balanceCents !== account.balanceCents);
  const sources = lines.map((line) =>
    disagree ? `${bureauName(line)}: ${balanceInWords(line)}` : bureauName(line),
  );
  const amberIf = (isOdd) => (isOdd ? tones.amber.text : colors.muted);
  return (
    <Box style={styles.facts}>
      <Row apart style={styles.headline}>
        <Words weight="semibold" style={layout.shrink}>
          {creditor}
        </Words>
        <Words weight="bold" color={account.balanceCents ? colors.ink : colors.muted}>
          {balanceInWords(account)}
        </Words>
      </Row>
      <Words size="small" color={colors.muted}>
        {dotted(purpose || "Account", accountLast4 && `ending ${accountLast4}`, ownerOf(account, caseRecord))}
      </Words>
      <IconLine
        icon="mail-outline"
        lines={0}
        color={amberIf(!address)}
        text={address ? addressLine(address) : "No address in the report"}
      />
      <IconLine icon="layers-outline" lines={0} color={amberIf(disagree)} text={dotted(...sources)} />
      {cautionsAbout(account, caseRecord).map((text) => (
        <IconLine key={text} icon="warning-outline" lines={0} color={tones.amber.text} text={text} />
      ))}
      {isImported && <IconLine icon="download-outline" color={tones.green.text} text="Imported" />}
    </Box>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 3, paddingVertical: 12 },
  headline: { alignItems: "flex-start" },
});
