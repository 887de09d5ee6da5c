import { formatBytes } from "@domain/text";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useApp } from "@/state/contexts";
import type { DocumentValues } from "@/state/forms/documentForm";
import type { DraftForm } from "@/state/forms/useForm";
import { useFileUri, usePreviewUri } from "@/state/useFileUri";
import { space } from "@/theme/tokens";
import { Button, IconButton } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ErrorText, useAttention } from "@/ui/FieldFrame";
import { Inline } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { CardPicture } from "./Thumbnail";
import { useAttach } from "./useAttach";

interface Props {
  side: "front" | "back";
  form: DraftForm<DocumentValues>;
  isPdf: boolean;
}

/** The front or the back of the document in a form, with the ways to fill it. */
export function SideSlot({ side, form, isPdf }: Props): ReactNode {
  const { phone } = useApp().device;
  const { from, problem } = useAttach((pick) => form.attach(side, pick));
  const { value: key, error, attention } = form.field(side);
  const fileButton = useAttention<View>(attention);
  const newFile = form.files[key ?? ""];
  const newUri = useFileUri(isPdf ? undefined : newFile);
  const storedUri = usePreviewUri(newFile || isPdf || form.initial.category === "payment_card" ? null : key);

  const emptyText = side === "front" ? "A picture, or a PDF of the whole document" : "If it has one";
  const buttonProps = { look: "quiet", size: "compact" } as const;
  return (
    <Card role="group" aria-label={side === "front" ? "Front" : "Back"}>
      <View style={styles.top}>
        <View style={styles.picture}>
          <CardPicture
            uri={newUri ?? storedUri}
            icon={isPdf ? "document-text-outline" : key ? "card-outline" : "scan-outline"}
            large
          />
        </View>
        <View style={styles.words}>
          <Text variant="strong">{isPdf ? "PDF" : side === "front" ? "Front" : "Back"}</Text>
          <Text variant="secondary">
            {newFile ? `Added, ${formatBytes(newFile.bytes.length)}` : key ? "Saved" : emptyText}
          </Text>
        </View>
        {key && (
          <IconButton
            icon="trash-outline"
            label={`Remove the ${isPdf ? "PDF" : side}`}
            onPress={() => form.set({ [side]: null })}
          />
        )}
      </View>
      {!key && (
        <Inline>
          {phone && (
            <Button
              {...buttonProps}
              look="main"
              icon="camera-outline"
              label="Camera"
              {...from("takePicture")}
            />
          )}
          {phone && <Button {...buttonProps} label="Photos" {...from("pickPicture")} />}
          <Button
            {...buttonProps}
            ref={fileButton}
            label={phone ? "Files" : "Choose a file"}
            {...from("pickFile")}
          />
        </Inline>
      )}
      {problem}
      <ErrorText>{error}</ErrorText>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", alignItems: "center", gap: space.md },
  picture: { width: 104 },
  words: { flex: 1 },
});
