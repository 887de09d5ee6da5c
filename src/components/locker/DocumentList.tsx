import { CATEGORY_LABELS, describeSides, firstName } from "@domain/labels";
import { CATEGORIES, type DocumentSummary } from "@domain/records";
import { dotted, formatBytes } from "@domain/text";
import { router } from "expo-router";
import { Fragment, memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFamily } from "@/state/contexts";
import { useAction } from "@/state/useAction";
import type { Paged } from "@/state/usePaged";
import { useTakeaway } from "@/state/useTakeaway";
import { radius, sizes, space, tones } from "@/theme/tokens";
import { IconButton } from "@/ui/Button";
import { cardSurface, List } from "@/ui/Card";
import { Grid } from "@/ui/layout";
import { Row } from "@/ui/Row";
import { SectionLabel } from "@/ui/SectionLabel";
import { EmptyState } from "@/ui/status";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { ShowMore } from "../shell/ShowMore";
import { Thumbnail } from "./Thumbnail";
import { useDocumentStatus } from "./useDocumentStatus";

interface ItemProps {
  document: DocumentSummary;
  /** Says whose it is, in a list of everyone's. */
  withOwner?: boolean;
}

type ListProps = Paged<DocumentSummary> & Pick<ItemProps, "withOwner">;

export function byCategory(documents: DocumentSummary[]): DocumentSummary[] {
  return CATEGORIES.flatMap((category) => documents.filter((document) => document.category === category));
}

function useOwnerName({ document, withOwner }: ItemProps): string | null {
  const owner = useFamily().members.find(({ id }) => id === document.memberId);
  return withOwner && owner ? firstName(owner.name) : null;
}

const open = ({ id }: DocumentSummary) => router.push(`/documents/${id}`);

const DocumentRow = memo(function DocumentRow(props: ItemProps): ReactNode {
  const { document } = props;
  const { chip, onPhone } = useDocumentStatus(document);
  const contents = dotted(
    describeSides(document),
    document.mime === "application/pdf" && formatBytes(document.sizeBytes),
  );
  const subtitle = dotted(useOwnerName(props), !document.held && (onPhone ? "On this phone" : contents));
  return (
    <Row
      leading={<Thumbnail document={document} />}
      title={document.title}
      subtitle={subtitle}
      chip={chip}
      onPress={() => open(document)}
    />
  );
});

const DocumentTile = memo(function DocumentTile(props: ItemProps): ReactNode {
  const { document } = props;
  const family = useFamily();
  const { saveDocument } = useTakeaway();
  const download = useAction(() => saveDocument(family, document));
  const { chip } = useDocumentStatus(document);
  const subtitle = dotted(
    useOwnerName(props),
    CATEGORY_LABELS[document.category],
    document.mime === "application/pdf" && "PDF",
  );
  return (
    <View style={[cardSurface, styles.fill]}>
      <Touchable
        label={[document.title, subtitle, chip?.text].filter(Boolean).join(", ")}
        onPress={() => open(document)}
        style={[styles.fill, styles.tile]}
      >
        <Thumbnail document={document} large />
        <View style={styles.words}>
          <Text variant="strong">{document.title}</Text>
          <Text variant="secondary">{subtitle}</Text>
          {chip && (
            <Text variant="label" color={tones[chip.tone ?? "neutral"].text}>
              {chip.text}
            </Text>
          )}
        </View>
      </Touchable>
      {document.fileKeys.length > 0 && (
        <View style={styles.download}>
          <IconButton
            look="plain"
            icon="download-outline"
            label={`Download ${document.title}, ${subtitle}`}
            {...download}
          />
        </View>
      )}
    </View>
  );
});

/** Rows under a heading for each category, for a phone. */
export function DocumentGroups({ shown, showMore, withOwner }: ListProps): ReactNode {
  return (
    <>
      {[...new Set(shown.map(({ category }) => category))].map((category) => (
        <Fragment key={category}>
          <SectionLabel>{CATEGORY_LABELS[category]}</SectionLabel>
          <List>
            {shown
              .filter((document) => document.category === category)
              .map((document) => (
                <DocumentRow key={document.id} document={document} withOwner={withOwner} />
              ))}
          </List>
        </Fragment>
      ))}
      <ShowMore showMore={showMore} />
    </>
  );
}

/** Large previews, each with its download, for a wide window. */
export function DocumentTiles({
  shown,
  showMore,
  withOwner,
  columns,
}: ListProps & { columns: number }): ReactNode {
  return (
    <>
      <Grid columns={columns}>
        {shown.map((document) => (
          <DocumentTile key={document.id} document={document} withOwner={withOwner} />
        ))}
      </Grid>
      <ShowMore showMore={showMore} />
    </>
  );
}

export function NoDocuments({ children }: { children?: ReactNode }): ReactNode {
  return (
    <EmptyState
      icon="folder-open-outline"
      title="No documents yet"
      text="Start with the insurance card: it is the first thing a hospital asks for."
    >
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  tile: { gap: space.sm, padding: 10, paddingBottom: space.md, borderRadius: radius.card },
  words: { paddingLeft: 6, paddingRight: sizes.target - space.sm },
  download: { position: "absolute", right: space.xs, bottom: 10 },
});
