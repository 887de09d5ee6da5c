import type { ConsoleDocument } from "@domain/assistant";
import { CATEGORY_LABELS, describeSides } from "@domain/labels";
import { dotted } from "@domain/text";
import { Fragment, type ReactNode, useCallback, useState } from "react";
import { useWindowDimensions } from "react-native";
import type { Backend } from "@/services/api/backend";
import { useOpenFile } from "@/state/useFileUri";
import { Button, IconButton } from "@/ui/Button";
import { List } from "@/ui/Card";
import { Column, Inline, useWide } from "@/ui/layout";
import { Row } from "@/ui/Row";
import { SectionLabel } from "@/ui/SectionLabel";
import { EmptyState } from "@/ui/status";
import { Text } from "@/ui/Text";
import { useDismissKey } from "@/ui/useDismissKey";
import { HELD_CHIP } from "../account/HoldNotice";
import { FileViewer } from "../locker/FileViewer";
import { SideTabs } from "../locker/SideTabs";
import { CATEGORY_ICONS } from "../locker/Thumbnail";

interface ListProps {
  documents: ConsoleDocument[];
  chosenIds: string[];
  onChoose(ids: string[]): void;
  onView(document: ConsoleDocument): void;
}

/** With icons rather than previews, because every look at a document is logged for its holder. */
export function CallerDocuments({ documents, chosenIds, onChoose, onView }: ListProps): ReactNode {
  const wide = useWide();
  if (documents.length === 0)
    return (
      <EmptyState
        icon="folder-open-outline"
        title="This locker is empty"
        text="The caller has saved no documents."
      />
    );

  function row(document: ConsoleDocument) {
    const { id, title, category, fileKeys, held } = document;
    const chosen = chosenIds.includes(id);
    const hasFiles = fileKeys.length > 0;
    return (
      <Row
        key={id}
        icon={wide ? CATEGORY_ICONS[category] : undefined}
        title={title}
        subtitle={dotted(CATEGORY_LABELS[category], !held && describeSides(document))}
        chip={held ? HELD_CHIP : null}
        checked={chosen}
        onPress={
          hasFiles
            ? () => onChoose(chosen ? chosenIds.filter((other) => other !== id) : [...chosenIds, id])
            : undefined
        }
        action={
          hasFiles && (
            <Button
              look="quiet"
              size="compact"
              label="View"
              spokenLabel={`View ${title}`}
              onPress={() => onView(document)}
            />
          )
        }
      />
    );
  }

  return [...new Map(documents.map(({ memberId, memberName }) => [memberId, memberName]))].map(
    ([id, name]) => (
      <Fragment key={id}>
        <SectionLabel>{name}</SectionLabel>
        <List role="group" aria-label={name}>
          {documents.filter(({ memberId }) => memberId === id).map(row)}
        </List>
      </Fragment>
    ),
  );
}

interface ViewerProps {
  backend: Backend;
  callId: string;
  document: ConsoleDocument;
  onClose(): void;
}

export function CallerDocument({
  backend,
  callId: id,
  document: { title, fileKeys },
  onClose,
}: ViewerProps): ReactNode {
  const [side, setSide] = useState(0);
  const key = fileKeys[side] ?? "";
  const file = useOpenFile(
    useCallback(() => backend.download("console.file", { params: { id, key } }), [backend, id, key]),
  );
  useDismissKey(onClose);
  return (
    <Column style={{ height: useWindowDimensions().height * 0.72 }}>
      <Inline>
        <IconButton icon="close" label="Close" onPress={onClose} />
        <Text variant="heading" headingLevel={2} style={{ flex: 1 }}>
          {title}
        </Text>
      </Inline>
      <SideTabs fileKeys={fileKeys} side={side} onChange={setSide} />
      <FileViewer key={key} file={file} label={title} />
    </Column>
  );
}
