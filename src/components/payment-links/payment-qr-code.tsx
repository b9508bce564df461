import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { surfaceColors } from "@/theme/colors";
import { radius, spacing } from "@/theme/metrics";

const CODE_SIZE = 192;
// Cameras read dark on light most reliably, so the code ignores the dark theme.
const colors = surfaceColors.light.card;

interface PaymentQrCodeProps {
  url: string;
}

export function PaymentQrCode({ url }: PaymentQrCodeProps) {
  return (
    <View
      accessible
      role="img"
      accessibilityLabel="QR code for the payment link"
      style={styles.frame}
    >
      <QRCode
        value={url}
        size={CODE_SIZE}
        color={colors.text}
        backgroundColor={colors.background}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: spacing.xl,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
});
