import { type ReactNode, Suspense, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { OpenFile } from "@/state/useFileUri";
import { colors, space } from "@/theme/tokens";
import { Button, IconButton } from "@/ui/Button";
import { cardSurface } from "@/ui/Card";
import { Field } from "@/ui/Field";
import { MAX_ZOOM, useNativeViews } from "@/ui/nativeViews";
import { EmptyState, Spinner } from "@/ui/status";
import { Text } from "@/ui/Text";
import { Loaded } from "../shell/Loaded";

const ZOOM_STEP = 1.5;

function PasswordPrompt({
  wasWrong,
  onPassword,
}: {
  wasWrong: boolean;
  onPassword(password: string): void;
}): ReactNode {
  const [typed, setTyped] = useState("");
  const submit = () => onPassword(typed);
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <EmptyState
        icon="lock-closed-outline"
        title="This PDF has a password"
        text="Whoever made the file set it. It is not your PIN."
      >
        <View style={styles.prompt}>
          <Field
            label="PDF password"
            keyboard="secret"
            value={typed}
            onChange={setTyped}
            onSubmit={submit}
            error={wasWrong && !typed ? "That password did not open it." : undefined}
          />
          <Button label="Open" onPress={submit} />
        </View>
      </EmptyState>
    </ScrollView>
  );
}

function Pages({ uri, mime, label }: NonNullable<OpenFile["value"]> & { label: string }): ReactNode {
  const { Picture, Pdf } = useNativeViews();
  const [zoom, setZoom] = useState(1);
  const [position, setPosition] = useState("");
  const [{ password, fault }, setAccess] = useState<{ password?: string; fault?: "password" | "unreadable" }>(
    {},
  );
  const view = { uri, label, zoom, onZoom: setZoom };

  if (fault === "password")
    return (
      <PasswordPrompt
        wasWrong={password !== undefined}
        onPassword={(typed) => setAccess({ password: typed })}
      />
    );
  if (fault)
    return (
      <EmptyState
        icon="document-outline"
        title="This PDF cannot be shown"
        text="It may be damaged. Download it and try another app."
      />
    );
  return (
    <View style={[cardSurface, styles.frame]}>
      <View style={styles.stage}>
        <Suspense fallback={<Spinner />}>
          {mime === "application/pdf" ? (
            <Pdf
              {...view}
              password={password}
              onPage={(page, count) => setPosition(`Page ${page} of ${count}`)}
              onError={(reason) => setAccess({ password, fault: reason })}
            />
          ) : (
            <Picture {...view} />
          )}
        </Suspense>
      </View>
      <View style={styles.tools}>
        <Text variant="secondary" style={styles.fill}>
          {position}
        </Text>
        <IconButton
          look="plain"
          icon="remove"
          label="Zoom out"
          onPress={() => setZoom(Math.max(1, zoom / ZOOM_STEP))}
        />
        <Text variant="label" centered style={styles.zoom}>
          {Math.round(zoom * 100)}%
        </Text>
        <IconButton
          look="plain"
          icon="add"
          label="Zoom in"
          onPress={() => setZoom(Math.min(MAX_ZOOM, zoom * ZOOM_STEP))}
        />
      </View>
    </View>
  );
}

/** A picture or a PDF's pages, with zoom. It takes all the height that it is given. */
export function FileViewer({ file, label }: { file: OpenFile; label: string }): ReactNode {
  return (
    <View style={styles.fill}>
      <Loaded remote={file} offline="This file needs a connection">
        {(opened) => <Pages {...opened} label={label} />}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, overflow: "hidden" },
  stage: { flex: 1, overflow: "hidden", backgroundColor: colors.well },
  tools: { flexDirection: "row", alignItems: "center", paddingLeft: space.xl, paddingRight: space.sm },
  zoom: { minWidth: 48 },
  prompt: { width: "100%", maxWidth: 320, gap: space.md },
});
