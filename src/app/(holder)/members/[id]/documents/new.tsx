import type { ReactNode } from "react";
import { DocumentForm } from "@/components/locker/DocumentForm";
import { useProfile } from "@/components/members/useProfile";
import { MembersOnly } from "@/components/membership/MembersOnly";
import { Missing } from "@/components/shell/Missing";

export default function NewDocument(): ReactNode {
  const profile = useProfile();
  if (!profile) return <Missing what="profile" />;
  return (
    <MembersOnly>
      <DocumentForm memberId={profile.member.id} />
    </MembersOnly>
  );
}
