import type { ReactNode } from "react";
import { ResponderView } from "@/components/members/ResponderView";
import { useProfile } from "@/components/members/useProfile";
import { Missing } from "@/components/shell/Missing";

export default function Responder(): ReactNode {
  const profile = useProfile();
  if (!profile) return <Missing what="profile" />;
  return <ResponderView {...profile} />;
}
