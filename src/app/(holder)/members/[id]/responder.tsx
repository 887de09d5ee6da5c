import type { ReactNode } from "react";
import { ResponderView } from "@/components/members/ResponderView";
import { useProfile } from "@/components/members/useProfile";
import { Missing } from "@/components/shell/Missing";
import { useRefreshOnFocus } from "@/state/useRefreshOnFocus";

export default function Responder(): ReactNode {
  const profile = useProfile();
  useRefreshOnFocus();
  if (!profile) return <Missing what="profile" />;
  return <ResponderView {...profile} />;
}
