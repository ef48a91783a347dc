import PaperworkList from "./PaperworkList";
import PortalFrame from "./PortalFrame";

export default function PaperworkPage() {
  return (
    <PortalFrame
      title="Send us your documents"
      lead="A clear photo of each page is fine, and so is a PDF. Whatever you do not have at hand, you can send later with the same link."
    >
      <PaperworkList />
    </PortalFrame>
  );
}
