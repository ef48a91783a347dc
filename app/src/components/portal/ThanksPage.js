import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import { usePortalValue } from "../../hooks/usePortal";
import { longDay } from "../../utils/when";
import IconTile from "../common/IconTile";
import Page from "../common/Page";
import Panel from "../common/Panel";
import Section from "../common/Section";
import Words from "../common/Words";
import PageIntro from "./PageIntro";
import PaperworkList from "./PaperworkList";
import PortalBar from "./PortalBar";

export default function ThanksPage() {
  return (
    <Page narrow bar={<PortalBar />}>
      <Panel style={styles.thanks}>
        <IconTile icon="checkmark" tone="green" size={52} round />
        <PageIntro
          title="Thank you. We have your answers."
          lead="We will go over them and get in touch. If something changes in the meantime, just tell us."
        />
      </Panel>
      <Section title="Your documents">
        <Words
          color={colors.muted}
        >{`You can send more with this link until ${longDay(usePortalValue("expiresAt"))}.`}</Words>
        <PaperworkList />
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  thanks: { paddingVertical: 20 },
});
