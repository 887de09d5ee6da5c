import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useApp } from "@/state/contexts";
import { sizes, space } from "@/theme/tokens";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

/** The text as its recipients read it. Pressing it opens the map that they will see. */
export function AlertMessage({ text, mapUrl }: { text: string; mapUrl: string | null }): ReactNode {
  const { links } = useApp().device;
  const words = text.replace(mapUrl ?? "", "").trim();
  const message = <Text variant="secondary">{words}</Text>;
  if (!mapUrl) return <View style={styles.message}>{message}</View>;
  return (
    <Touchable label={`${words} Open the map`} onPress={() => links.open(mapUrl)} style={styles.message}>
      {message}
      <Text variant="secondary" numberOfLines={1} style={styles.link}>
        {mapUrl.replace("https://www.", "")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: sizes.target, paddingVertical: space.md },
  link: { textDecorationLine: "underline" },
});
