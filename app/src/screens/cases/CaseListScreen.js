import CaseBrowser from "../../components/cases/CaseBrowser";
import EmptyState from "../../components/common/EmptyState";
import FloatingButton from "../../components/common/FloatingButton";
import Page from "../../components/common/Page";
import TopBar from "../../components/common/TopBar";
import { useHasTwoColumns, useIsWide } from "../../hooks/useLayout";
import { useWorkspace } from "../../hooks/useSession";
import { leadingToNewCase } from "../../navigation/moves";

export default function CaseListScreen() {
  const { readOnly } = useWorkspace();
  const columns = useHasTwoColumns() ? 2 : 1;

  // On a wide screen the list stands beside this one (see WideFrame).
  if (useIsWide()) {
    return (
      <Page bar={<TopBar title="No case open" />}>
        <EmptyState icon="folder-open-outline" title="Choose a case" hint="It opens here, beside the list." />
      </Page>
    );
  }
  return (
    <Page
      scrolls={false}
      bar={<TopBar title="Cases" />}
      floating={!readOnly && <FloatingButton label="New case" {...leadingToNewCase} />}
    >
      <CaseBrowser columns={columns} />
    </Page>
  );
}
