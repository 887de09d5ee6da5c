import { CATEGORY_LABELS } from "@domain/labels";
import { countOf, searchMatcher } from "@domain/text";
import { type ReactNode, useState } from "react";
import { useFamily } from "@/state/contexts";
import { usePaged } from "@/state/usePaged";
import { Button, IconButton } from "@/ui/Button";
import { SearchField } from "@/ui/Field";
import { useTileColumns, useWide } from "@/ui/layout";
import { Screen } from "@/ui/Screen";
import { EmptyState } from "@/ui/status";
import { SyncNotices } from "../home/SyncNotices";
import { useAddForMember } from "../members/useAddForMember";
import { byCategory, DocumentGroups, DocumentTiles, NoDocuments } from "./DocumentList";

/** Every member's documents. */
export function LockerScreen(): ReactNode {
  const { members, documents } = useFamily();
  const wide = useWide();
  const columns = useTileColumns();
  const add = useAddForMember("documents");
  const [query, setQuery] = useState("");

  const matches = searchMatcher(query);
  const found = documents.filter(({ title, category, notes, memberId }) =>
    matches(title, CATEGORY_LABELS[category], notes, members.find(({ id }) => id === memberId)?.name),
  );
  const paged = usePaged(byCategory(found), query);

  return (
    <Screen
      title="Locker"
      kicker={countOf(documents.length, "document")}
      width={wide ? "page" : "form"}
      actions={<IconButton look="main" icon="add" label="Add document" onPress={add} />}
      onNearEnd={paged.showMore}
    >
      <SyncNotices />
      {documents.length === 0 ? (
        <NoDocuments>
          <Button
            label={members.length === 0 ? "Add a member first" : "Add the first document"}
            onPress={add}
          />
        </NoDocuments>
      ) : (
        <SearchField label="Search documents" value={query} onChange={setQuery} />
      )}
      {documents.length > 0 && found.length === 0 && (
        <EmptyState
          icon="search-outline"
          title="Nothing matches"
          text="Try part of a title, a name or a category."
        />
      )}
      {wide ? (
        <DocumentTiles {...paged} withOwner columns={columns} />
      ) : (
        <DocumentGroups {...paged} withOwner />
      )}
    </Screen>
  );
}
