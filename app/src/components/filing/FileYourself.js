import { useState } from "react";
import { packetObstacle } from "../../../../rules/filing/filingRules";
import { useIsOnline } from "../../hooks/useSynced";
import ListRow from "../common/ListRow";
import RowPanel from "../common/RowPanel";
import Section from "../common/Section";
import DocketDialog from "./DocketDialog";
import UploadPackageDialog from "./UploadPackageDialog";

/** Filing without a gateway. It does not need a ready case, so it serves an emergency petition too. */
export default function FileYourself({ latest }) {
  const isOnline = useIsOnline();
  const obstacle = packetObstacle(latest)?.detail;
  const [openDialog, setOpenDialog] = useState();
  const close = () => setOpenDialog(undefined);
  return (
    <Section title="Do it yourself in CM/ECF">
      <RowPanel>
        <ListRow
          icon="archive-outline"
          title="Get the upload package"
          subtitle={obstacle ?? "The PDFs and lists that Case Upload takes"}
          disabled={!isOnline || Boolean(obstacle)}
          onPress={() => setOpenDialog("package")}
        />
        <ListRow
          icon="create-outline"
          title="Record a filing"
          subtitle="Enter the case number that the court gave"
          disabled={!isOnline}
          onPress={() => setOpenDialog("docket")}
        />
      </RowPanel>
      {openDialog === "package" && <UploadPackageDialog onClose={close} />}
      {openDialog === "docket" && <DocketDialog onClose={close} />}
    </Section>
  );
}
