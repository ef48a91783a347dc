import Columns from "../../components/common/Columns";
import Page from "../../components/common/Page";
import AddChooser from "../../components/home/AddChooser";
import Greeting from "../../components/home/Greeting";
import NextUp from "../../components/home/NextUp";
import RecentCases from "../../components/home/RecentCases";
import UpcomingEvents from "../../components/home/UpcomingEvents";
import { useHomeAgenda } from "../../hooks/useHomeAgenda";
import { useHasTwoColumns } from "../../hooks/useLayout";
import { useWorkspace } from "../../hooks/useSession";

const recentCases = <RecentCases />;

export default function TodayScreen() {
  const { readOnly } = useWorkspace();
  const agenda = useHomeAgenda();
  const sideBySide = useHasTwoColumns();
  return (
    <Page bar={<Greeting />} floating={!readOnly && <AddChooser />}>
      <Columns
        first={
          <>
            {agenda.next && <NextUp event={agenda.next} />}
            {!sideBySide && recentCases}
            <UpcomingEvents agenda={agenda} />
          </>
        }
        second={sideBySide && recentCases}
      />
    </Page>
  );
}
