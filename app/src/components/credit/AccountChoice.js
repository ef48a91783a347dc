import { memo } from "react";
import { StyleSheet } from "react-native";
import { standingOf } from "../../../../rules/credit/creditAccounts";
import { tones } from "../../constants/theme";
import Icon from "../common/Icon";
import { layout } from "../common/layout";
import { Box } from "../common/primitives";
import Row from "../common/Row";
import Words from "../common/Words";
import CheckField from "../forms/CheckField";
import MoneyField from "../forms/MoneyField";
import AccountFacts, { balanceInWords } from "./AccountFacts";

/** One account, with what there is to decide about it. `onDecide(id, changes)` takes each choice. */
export default memo(function AccountChoice({ account, isTicked, secured, amountText, error, onDecide }) {
  const { id, creditor } = account;
  if (account.isImported) {
    return (
      <Row>
        <Icon name="checkmark-circle" size={22} color={tones.green.text} />
        <Box style={layout.fill}>
          <AccountFacts account={account} />
        </Box>
      </Row>
    );
  }
  return (
    <Box>
      <CheckField
        label={`${creditor}, ${balanceInWords(account)}${account.duplicateOf ? ", likely duplicate" : ""}`}
        value={isTicked}
        onChange={(value) => onDecide(id, { isTicked: value })}
      >
        <AccountFacts account={account} />
      </CheckField>
      {isTicked && standingOf(account) === "unknown" && (
        <MoneyField
          label="Amount owed"
          aria-label={`Amount owed to ${creditor}`}
          inputMode="decimal"
          hint="Left empty, it is listed at $0 and marked “balance unknown”."
          value={amountText}
          error={error}
          onChange={(text) => onDecide(id, { amountText: text })}
          frameStyle={styles.amount}
        />
      )}
      {isTicked && account.secured && (
        <CheckField
          label={`Import as secured: ${creditor}`}
          value={secured}
          onChange={(value) => onDecide(id, { secured: value })}
          frameStyle={styles.secured}
        >
          <Words size="small">Import as secured</Words>
        </CheckField>
      )}
    </Box>
  );
});

const UNDER_THE_NAME = 34;

const styles = StyleSheet.create({
  amount: { marginLeft: UNDER_THE_NAME, marginBottom: 12 },
  secured: { marginLeft: UNDER_THE_NAME, marginTop: -10, marginBottom: 2 },
});
