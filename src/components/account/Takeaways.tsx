import { countOf, dotted, formatBytes } from "@domain/text";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useFamily } from "@/state/contexts";
import { Button } from "@/ui/Button";
import { Divided } from "@/ui/Card";
import { Checkbox } from "@/ui/choices";
import { Row } from "@/ui/Row";
import { PrintSheetButton } from "../members/PrintSheetButton";

export function useLockerBytes(): number {
  return useFamily().documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

/** The family's sheet and the ZIP, as rows for a card. */
export function Takeaways(): ReactNode {
  const { members, documents } = useFamily();
  const [withSecrets, setWithSecrets] = useState(false);
  const contents = dotted(
    countOf(members.length, "profile"),
    countOf(documents.length, "document"),
    formatBytes(useLockerBytes()),
  );
  return (
    <Divided>
      <Row
        icon="medkit-outline"
        title="Family emergency sheet"
        subtitle="Health facts and contacts, ready to print"
      >
        <PrintSheetButton members={members} label="Print or save as PDF" />
      </Row>
      <Row icon="archive-outline" title="Everything" subtitle={contents}>
        <Checkbox
          label="Include passwords, document numbers and payment cards"
          value={withSecrets}
          onChange={setWithSecrets}
        />
        <Button
          size="compact"
          icon="download-outline"
          label="Download ZIP"
          onPress={() => router.push(withSecrets ? "/export/zip?include=secrets" : "/export/zip")}
        />
      </Row>
    </Divided>
  );
}
