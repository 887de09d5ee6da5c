import type { ReactNode } from "react";
import { ContactForm } from "@/components/contacts/ContactForm";
import { useProfile } from "@/components/members/useProfile";
import { Missing } from "@/components/shell/Missing";

export default function NewContact(): ReactNode {
  const profile = useProfile();
  if (!profile) return <Missing what="profile" />;
  return <ContactForm memberId={profile.member.id} />;
}
