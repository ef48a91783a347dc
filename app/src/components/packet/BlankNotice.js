import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { may } from "../../../../rules/permissions";
import { tones } from "../../constants/theme";
import { useUser } from "../../hooks/useSession";
import Notice from "../common/Notice";
import TextLink from "../common/TextLink";

/** Says what follows from an official form that the firm lacks, and leads an admin to where it is added. */
export default function BlankNotice({ text, onLeave }) {
  const navigation = useNavigation();
  if (!may(useUser(), "manageFirm"))
    return <Notice text={`${text} A firm admin can add forms in Firm settings.`} />;
  function open() {
    onLeave?.();
    navigation.navigate("OfficialForms");
  }
  return (
    <Notice text={text}>
      <TextLink label="Add official forms" color={tones.blue.text} onPress={open} style={styles.link} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: "flex-start", marginVertical: -8 },
});
