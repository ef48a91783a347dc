import Notice from "../common/Notice";

export default function RestoredNotice({ form }) {
  return form.wasRestored && <Notice icon="refresh-outline" text="Your unsaved typing was restored." />;
}
