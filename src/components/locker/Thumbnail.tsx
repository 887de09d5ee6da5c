import { isPaymentCard } from "@domain/recordRules";
import type { Category, DocumentSummary } from "@domain/records";
import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { usePreviewUri } from "@/state/useFileUri";
import { colors, radius } from "@/theme/tokens";
import { Icon, type IconName } from "@/ui/Icon";

export const CATEGORY_ICONS: Record<Category, IconName> = {
  id: "id-card-outline",
  licence: "car-outline",
  insurance: "shield-checkmark-outline",
  membership: "ribbon-outline",
  payment_card: "card-outline",
  medical: "medkit-outline",
  other: "document-outline",
};

/** A picture in the shape of a bank card, or an icon where there is none. */
export function CardPicture({
  uri,
  icon,
  large,
}: {
  uri?: string;
  icon: IconName;
  large?: boolean;
}): ReactNode {
  return (
    <View aria-hidden style={[styles.frame, large ? styles.large : styles.small]}>
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={icon} size={large ? 44 : 22} />
      )}
    </View>
  );
}

export function Thumbnail({ document, large }: { document: DocumentSummary; large?: boolean }): ReactNode {
  const isPdf = document.mime === "application/pdf";
  const uri = usePreviewUri(isPdf || isPaymentCard(document) ? null : document.fileKeys[0]);
  return (
    <CardPicture
      uri={uri}
      icon={isPdf ? "document-text-outline" : CATEGORY_ICONS[document.category]}
      large={large}
    />
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden", backgroundColor: colors.well },
  small: { width: 60, height: 38, borderRadius: radius.thumbnail },
  large: { width: "100%", aspectRatio: 1.586, borderRadius: radius.field },
});
