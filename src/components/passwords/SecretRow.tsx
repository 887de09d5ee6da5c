import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useApp } from "@/state/contexts";
import { useAction } from "@/state/useAction";
import { space } from "@/theme/tokens";
import { IconButton } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

// Always the same, so that it does not give the length away.
const MASK = "••••••••••";

/** A value that is masked until tapped, and again as soon as the screen or the app is left. */
export function SecretRow({ label, value }: { label: string; value: string }): ReactNode {
  const { clipboard, device, toasts } = useApp();
  const [shown, setShown] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const stopWatching = device.lifecycle.onPresence(
        (presence) => presence === "active" || setShown(false),
      );
      return () => {
        stopWatching();
        setShown(false);
      };
    }, [device]),
  );

  const copy = useAction(async () => {
    if (await clipboard.copy(value)) toasts.done("Copied. Clears in 60 seconds.");
    else toasts.problem("Copying is not allowed here. Show the value and type it instead.");
  });

  return (
    <View style={styles.row}>
      <Touchable
        label={shown ? `${label}: ${value}. Hide` : `Show ${label}`}
        onPress={() => setShown(!shown)}
        style={[styles.row, styles.reveal]}
      >
        <View style={styles.words}>
          <Text variant="secondary">{label}</Text>
          <Text variant="strong">{shown ? value : MASK}</Text>
        </View>
        <Icon name={shown ? "eye-off-outline" : "eye-outline"} size={22} />
      </Touchable>
      <IconButton look="plain" icon="copy-outline" label={`Copy ${label}`} onPress={copy.onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  reveal: { flex: 1, paddingVertical: space.md, paddingRight: space.xs, borderRadius: space.md },
  words: { flex: 1 },
});
