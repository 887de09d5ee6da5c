import type { Member } from "@domain/records";
import type { ReactNode } from "react";
import type { FileData } from "@/services/device";
import { useFileUri, usePreviewUri } from "@/state/useFileUri";
import { Avatar } from "@/ui/Avatar";

interface Props {
  member: Pick<Member, "name" | "kind" | "photoKey">;
  size: number;
  /** A photo that a form holds and has not saved yet. */
  newPhoto?: FileData;
}

export function MemberAvatar({ member: { name, kind, photoKey }, size, newPhoto }: Props): ReactNode {
  const newUri = useFileUri(newPhoto);
  const storedUri = usePreviewUri(newPhoto ? null : photoKey);
  return (
    <Avatar
      name={name}
      size={size}
      photoUri={newUri ?? storedUri}
      icon={kind === "pet" ? "paw" : name.trim() ? undefined : "person"}
    />
  );
}
