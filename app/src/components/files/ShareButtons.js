import { waysToShare } from "../../services/files/shareFile";
import { showFailure } from "../../services/questions";
import ActionButton from "../common/ActionButton";

/** Share, Download or both, for a row of buttons. They are disabled until the `file` is open. */
export default function ShareButtons({ file }) {
  return waysToShare.map(({ handOn, ...button }) => (
    <ActionButton
      key={button.label}
      {...button}
      variant="secondary"
      share
      disabled={!file}
      onPress={() => handOn(file).catch(showFailure)}
    />
  ));
}
