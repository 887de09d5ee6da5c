import type { ReactNode } from "react";
import { DocumentForm } from "@/components/locker/DocumentForm";
import { WithDocument } from "@/components/locker/WithDocument";
import { MembersOnly } from "@/components/membership/MembersOnly";

export default function EditDocument(): ReactNode {
  return (
    <MembersOnly>
      <WithDocument>
        {(document) => <DocumentForm memberId={document.memberId} document={document} />}
      </WithDocument>
    </MembersOnly>
  );
}
