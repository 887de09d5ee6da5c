import type { ReactNode } from "react";
import { MemberForm } from "@/components/members/MemberForm";
import { useProfile } from "@/components/members/useProfile";
import { MembersOnly } from "@/components/membership/MembersOnly";
import { Missing } from "@/components/shell/Missing";

export default function EditMember(): ReactNode {
  const profile = useProfile();
  if (!profile) return <Missing what="profile" />;
  return (
    <MembersOnly>
      <MemberForm profile={profile} />
    </MembersOnly>
  );
}
