import { formatDate } from "@domain/dates";
import { CATEGORY_LABELS, describeSides, firstName, SIDE_LABELS } from "@domain/labels";
import type { DocumentSummary } from "@domain/records";
import { dotted, formatBytes } from "@domain/text";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useApp, useFamily } from "@/state/contexts";
import { useAction } from "@/state/useAction";
import { useStoredFile } from "@/state/useFileUri";
import { useTakeaway } from "@/state/useTakeaway";
import { space } from "@/theme/tokens";
import { Button, IconButton } from "@/ui/Button";
import { cardSurface, Divided } from "@/ui/Card";
import { Chip } from "@/ui/Chip";
import { Column, useWide } from "@/ui/layout";
import { FactRow, Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { EmptyState } from "@/ui/status";
import { SecretRow } from "../passwords/SecretRow";
import { goBack } from "../shell/navigation";
import { FileViewer } from "./FileViewer";
import { SideTabs } from "./SideTabs";
import { useDocumentSecrets } from "./useDocumentSecrets";
import { useDocumentStatus } from "./useDocumentStatus";

function StoredFile({ fileKey, label }: { fileKey: string; label: string }): ReactNode {
  return <FileViewer file={useStoredFile(fileKey)} label={label} />;
}

function Details({ document, side }: { document: DocumentSummary; side: number }): ReactNode {
  const { phone } = useApp().device;
  const family = useFamily();
  const { saveDocument } = useTakeaway();
  const download = useAction(() => saveDocument(family, document, side));
  const { number, notes, unreachable } = useDocumentSecrets(document);
  const { chip, pending, onPhone } = useDocumentStatus(document);
  const { fileKeys, expiry, sizeBytes } = document;
  const verb = phone ? "Share" : "Download";

  return (
    <Divided>
      <Row
        title={describeSides(document)}
        subtitle={dotted(sizeBytes > 0 && formatBytes(sizeBytes), onPhone && "on this phone")}
        chip={pending ? chip : null}
      >
        {fileKeys.length > 0 && (
          <Button
            size="compact"
            icon={phone ? "share-outline" : "download-outline"}
            label={verb}
            spokenLabel={fileKeys.length > 1 ? `${verb} ${SIDE_LABELS[side]?.toLowerCase()}` : verb}
            {...download}
          />
        )}
      </Row>
      {document.hasNumber &&
        (number ? (
          <SecretRow label="Number" value={number} />
        ) : (
          <FactRow label="Number" value={unreachable ? "Needs a connection" : "Loading"} />
        ))}
      {expiry && (
        <FactRow label="Expiry" value={formatDate(expiry)}>
          {chip && !pending && <Chip {...chip} />}
        </FactRow>
      )}
      {notes &&
        (document.notes ? (
          <FactRow label="Notes" value={notes} />
        ) : (
          <SecretRow label="Notes" value={notes} />
        ))}
    </Divided>
  );
}

export function DocumentScreen({ document }: { document: DocumentSummary }): ReactNode {
  const wide = useWide();
  const { id, title, category, fileKeys, memberId } = document;
  const owner = useFamily().members.find((member) => member.id === memberId);
  const [chosenSide, setSide] = useState(0);
  const side = Math.max(0, Math.min(chosenSide, fileKeys.length - 1));
  const fileKey = fileKeys[side];
  const edit = () => router.push(`/documents/${id}/edit`);

  return (
    <Screen
      title={title}
      pageTitle="Document"
      kicker={dotted(owner && firstName(owner.name), CATEGORY_LABELS[category])}
      width="page"
      layout="fixed"
      onBack={() => goBack("/locker")}
      actions={<IconButton icon="create-outline" label="Edit document" onPress={edit} />}
    >
      <View style={[styles.body, wide && styles.wideBody]}>
        <Column style={styles.viewer}>
          <SideTabs fileKeys={fileKeys} side={side} onChange={setSide} />
          {fileKey ? (
            <StoredFile
              key={side}
              fileKey={fileKey}
              label={fileKeys.length > 1 ? `${SIDE_LABELS[side]} of ${title}` : title}
            />
          ) : (
            <EmptyState icon="camera-outline" title="No picture yet">
              <Button look="quiet" label="Add one" onPress={edit} />
            </EmptyState>
          )}
        </Column>
        <ScrollView
          style={[cardSurface, styles.details, wide ? styles.wideDetails : styles.narrowDetails]}
          contentContainerStyle={styles.rows}
        >
          <Details document={document} side={side} />
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.md },
  wideBody: { flexDirection: "row", gap: space.xl },
  viewer: { flex: 1 },
  details: { flexGrow: 0 },
  narrowDetails: { maxHeight: "40%" },
  wideDetails: { width: "34%", maxHeight: "100%", alignSelf: "flex-start" },
  rows: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
