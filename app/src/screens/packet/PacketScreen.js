import Columns from "../../components/common/Columns";
import Page from "../../components/common/Page";
import TopBar from "../../components/common/TopBar";
import FileButton from "../../components/filing/FileButton";
import FileYourself from "../../components/filing/FileYourself";
import FilingNotice from "../../components/filing/FilingNotice";
import PacketChoices from "../../components/packet/PacketChoices";
import PacketPanel from "../../components/packet/PacketPanel";
import PacketParts from "../../components/packet/PacketParts";
import RequirementsPanel from "../../components/packet/RequirementsPanel";
import SeparateFiles from "../../components/packet/SeparateFiles";
import ToComplete from "../../components/packet/ToComplete";
import UnsettledIntakeNotice from "../../components/packet/UnsettledIntakeNotice";
import ConnectionNote from "../../components/sync/ConnectionNote";
import NotLoaded from "../../components/sync/NotLoaded";
import { useFilingPage } from "../../hooks/useFilingPage";
import { useLeavesNoFiles } from "../../hooks/useLeavesNoFiles";
import { useCaseDashboard } from "../../hooks/useOpenCase";
import { usePacket, usePacketChoices } from "../../hooks/usePacket";

export default function PacketScreen() {
  useLeavesNoFiles();
  const dashboard = useCaseDashboard();
  const latest = usePacket();
  const choices = usePacketChoices(latest);
  const { facts, packet } = latest;
  const { scrollRef, offersFiling } = useFilingPage();
  const bar = <TopBar title="Packet & filing" exit="back" />;
  if (!dashboard.isWhole) {
    return (
      <Page bar={bar}>
        <NotLoaded state={dashboard} what="this case's packet" />
      </Page>
    );
  }
  return (
    <Page bar={bar} scrollRef={scrollRef} footer={offersFiling && <FileButton latest={latest} />}>
      <ConnectionNote what="Making or filing a packet" />
      <Columns
        first={
          <>
            <FilingNotice />
            <UnsettledIntakeNotice />
            <PacketChoices choices={choices} />
            <RequirementsPanel requirements={choices.requirements} />
            <PacketPanel latest={latest} choices={choices} />
            {packet && <ToComplete lines={packet.toComplete} />}
          </>
        }
        second={
          <>
            <PacketParts choices={choices} />
            <SeparateFiles facts={facts} choices={choices} />
            {offersFiling && <FileYourself latest={latest} />}
          </>
        }
      />
    </Page>
  );
}
