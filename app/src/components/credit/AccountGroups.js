import { useState } from "react";
import { standingOf } from "../../../../rules/credit/creditAccounts";
import { colors } from "../../constants/theme";
import EmptyState from "../common/EmptyState";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";
import Words from "../common/Words";
import AccountChoice from "./AccountChoice";

/** A report's accounts for review (see useCreditReview): those that owe, those to decide on, and those paid off. */
export default function AccountGroups({ review: { accounts, choiceOn, decide } }) {
  const [showsPaid, setShowsPaid] = useState(false);
  const [owing, unknown, paid] = ["owing", "unknown", "paid"].map((standing) =>
    accounts.filter((account) => standingOf(account) === standing),
  );
  const open = owing.filter(({ isImported }) => !isImported);
  const allTicked = open.every((account) => choiceOn(account).isTicked);
  const tickAll = open.length > 1 && {
    label: allTicked ? "Select none" : "Select all",
    onPress: () => open.forEach(({ id }) => decide(id, { isTicked: !allTicked })),
  };
  const listOf = (group) => (
    <RowPanel>
      {group.map((account) => (
        <AccountChoice key={account.id} account={account} {...choiceOn(account)} onDecide={decide} />
      ))}
    </RowPanel>
  );

  if (!accounts.length)
    return (
      <EmptyState
        icon="card-outline"
        title="The report lists no accounts"
        hint="Ask the client about debts that bureaus do not see."
      />
    );
  return (
    <>
      {owing.length > 0 && (
        <Section title="Creditors" action={tickAll}>
          {listOf(owing)}
        </Section>
      )}
      {unknown.length > 0 && (
        <Section title="Balance unknown">
          <Words size="small" color={colors.muted}>
            Ask the client, and select any that may still be owed.
          </Words>
          {listOf(unknown)}
        </Section>
      )}
      {paid.length > 0 && (
        <Section
          title={`Nothing owed (${paid.length})`}
          action={{ label: showsPaid ? "Hide" : "Show", onPress: () => setShowsPaid(!showsPaid) }}
        >
          {listOf(paid.filter((account) => showsPaid || choiceOn(account).isTicked))}
        </Section>
      )}
    </>
  );
}
