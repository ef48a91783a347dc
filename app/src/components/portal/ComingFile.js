import { tones } from "../../constants/theme";
import { usePortal } from "../../hooks/usePortal";
import Notice from "../common/Notice";
import ProgressMeter from "../common/ProgressMeter";
import Row from "../common/Row";
import TextLink from "../common/TextLink";

/** A file that is on its way to the firm, or did not get there. */
export default function ComingFile({ upload }) {
  const { uploads } = usePortal();
  const { name, percent = 0, failure } = upload;
  if (!failure) {
    return (
      <Notice icon="cloud-upload-outline" text={`Sending ${name}`}>
        <ProgressMeter label={`Sending ${name}`} percent={percent} />
      </Notice>
    );
  }
  const wasRefused = failure.status < 500 && failure.status !== 429;
  return (
    <Notice tone="red" text={`${name} was not sent. ${failure.message}`}>
      <Row gap={24}>
        {!wasRefused && (
          <TextLink label="Try again" color={tones.blue.text} onPress={() => uploads.retry(upload)} />
        )}
        <TextLink label="Remove" color={tones.red.text} onPress={() => uploads.dismiss(upload)} />
      </Row>
    </Notice>
  );
}
