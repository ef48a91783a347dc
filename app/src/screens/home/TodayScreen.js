import Columns from "../../components/common/Columns";
import FloatingButton from "../../components/common/FloatingButton";
import Page from "../../components/common/Page";
import Greeting from "../../components/home/Greeting";
import RecentCases from "../../components/home/RecentCases";
import { useWorkspace } from "../../hooks/useSession";
import { startNewCase } from "../../navigation/moves";

export default function TodayScreen() {
  const { readOnly } = useWorkspace();
  return (
    <Page
      bar={<Greeting />}
      floating={!readOnly && <FloatingButton label="New case" onPress={startNewCase} />}
    >
      <Columns first={<RecentCases />} />
    </Page>
  );
}
