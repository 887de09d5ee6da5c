import type { ReactNode } from "react";
import { MemberDetail } from "@/components/members/MemberDetail";
import { useProfile } from "@/components/members/useProfile";
import { Missing } from "@/components/shell/Missing";
import { useRefreshOnFocus } from "@/state/useRefreshOnFocus";

export default function Member(): ReactNode {
  const profile = useProfile();
  useRefreshOnFocus();
  if (!profile) return <Missing what="profile" />;
  return <MemberDetail profile={profile} />;
}
