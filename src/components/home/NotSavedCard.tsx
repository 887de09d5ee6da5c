import type { FamilyKind } from "@domain/family";
import {
  MAX_CONTACTS_PER_MEMBER,
  MAX_DOCUMENTS,
  MAX_HEALTH_ITEMS_PER_MEMBER,
  MEMBER_LIMITS,
} from "@domain/limits";
import type { ReactNode } from "react";
import { type NotSaved, recordName } from "@/services/family/edits";
import { useApp, useFamily, useHolder } from "@/state/contexts";
import { useAction } from "@/state/useAction";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Inline } from "@/ui/layout";
import { Text } from "@/ui/Text";

const LIMITS: Record<FamilyKind, string> = {
  members: `a family holds ${MEMBER_LIMITS.person} people and ${MEMBER_LIMITS.pet} pet`,
  healthItems: `a member holds ${MAX_HEALTH_ITEMS_PER_MEMBER} health facts`,
  contacts: `a member holds ${MAX_CONTACTS_PER_MEMBER} contacts`,
  documents: `the locker holds ${MAX_DOCUMENTS} documents and 1 GB`,
};
const VERBS = { put: "", photo: "Photo of ", delete: "Deleting " };

export function NotSavedCard({ entry }: { entry: NotSaved }): ReactNode {
  const { dialogs } = useApp();
  const { queue } = useHolder().family;
  const [{ kind, action, record }, ...dependants] = entry.edits;
  const others = [
    ...new Set(
      dependants.filter((edit) => edit.record.id !== record.id).map((edit) => recordName(edit.record)),
    ),
  ];
  const owner = useFamily().members.find(({ id }) => "memberId" in record && id === record.memberId);
  const limit = LIMITS[action === "photo" ? "documents" : kind];

  const retry = useAction(() => queue.retry(entry));
  const discard = useAction(async () => {
    const text = "It is only on this device, so it will be gone for good.";
    if (await dialogs.confirm({ title: "Discard this change?", text, label: "Discard", look: "alert" }))
      await queue.discard(entry);
  });

  return (
    <Card>
      {owner && <Text variant="kicker">{owner.name}</Text>}
      <Text variant="heading" headingLevel={2}>
        {VERBS[action] + recordName(record)}
      </Text>
      <Text>
        {entry.reason === "limit reached" ? `Limit reached: ${limit}. Make room, then retry.` : entry.reason}
      </Text>
      {others.length > 0 && <Text variant="secondary">Waiting with it: {others.join(", ")}</Text>}
      <Inline>
        <Button size="compact" icon="refresh" label="Retry" {...retry} />
        <Button size="compact" look="destructive" label="Discard" onPress={discard.onPress} />
      </Inline>
    </Card>
  );
}
