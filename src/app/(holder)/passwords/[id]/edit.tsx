import type { ReactNode } from "react";
import { MembersOnly } from "@/components/membership/MembersOnly";
import { PasswordForm } from "@/components/passwords/PasswordForm";
import { WithPassword } from "@/components/passwords/WithPassword";

export default function EditPassword(): ReactNode {
  return (
    <MembersOnly>
      <WithPassword>{(entry) => <PasswordForm entry={entry} />}</WithPassword>
    </MembersOnly>
  );
}
