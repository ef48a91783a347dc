import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { filingObstacle } from "../../../../rules/filing/filingRules";
import { connectionGap } from "../../../../rules/integrations/providers";
import { useIntegration } from "../../hooks/useIntegration";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useIsOnline } from "../../hooks/useSynced";
import ActionButton from "../common/ActionButton";
import IconLine from "../common/IconLine";
import ConfirmFilingDialog from "./ConfirmFilingDialog";

const NO_GATEWAY = "Your firm is not connected to a filing gateway. Use the upload package instead.";

/** `latest` is from usePacket. While the case cannot be filed, the button is disabled under the reason. */
export default function FileButton({ latest }) {
  const obstacle = filingObstacle(useOpenCase(), latest)?.detail;
  const reason = connectionGap(useIntegration("court")) ? NO_GATEWAY : obstacle;
  const isOnline = useIsOnline();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <View style={styles.stack}>
      {reason && <IconLine icon="information-circle-outline" lines={0} text={reason} />}
      <ActionButton
        label="File with the court"
        icon="paper-plane-outline"
        disabled={!isOnline || Boolean(reason)}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && <ConfirmFilingDialog latest={latest} onClose={() => setConfirming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { width: "100%", gap: 8 },
});
