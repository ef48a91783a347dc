import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { isSameName } from "../../../../rules/packets/packetDocuments";
import { filterByWords } from "../../../../rules/search";
import { cleanLine } from "../../../../rules/text";
import ActionButton from "../common/ActionButton";
import Dialog from "../common/Dialog";
import ListRow from "../common/ListRow";
import SearchBox from "../common/SearchBox";

/** Picks one of `options` (a ListRow's props with a `key` and a `value`), or the `optionNamed` by what is typed. */
export default function Chooser({ title, options, optionNamed, onChoose, onDismiss }) {
  const [query, setQuery] = useState("");
  const name = cleanLine(query);
  const found = filterByWords(options, query, (option) => `${option.title} ${option.subtitle ?? ""}`);
  const isNew = name && !found.some((option) => isSameName(option.title, name));

  function choose(value) {
    onChoose(value);
    onDismiss();
  }

  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <SearchBox label="Search, or name a document" value={query} onChange={setQuery} maxLength={120} />
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={styles.options}>
        {(isNew ? [...found, optionNamed(name)] : found).map(({ key, value, ...row }) => (
          <ListRow key={key} {...row} onPress={() => choose(value)} />
        ))}
      </ScrollView>
      <ActionButton label="Cancel" variant="secondary" onPress={onDismiss} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  options: { height: 300 },
});
