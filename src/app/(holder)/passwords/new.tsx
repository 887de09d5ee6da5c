import type { ReactNode } from "react";
import { MembersOnly } from "@/components/membership/MembersOnly";
import { PasswordForm } from "@/components/passwords/PasswordForm";

export default function NewPassword(): ReactNode {
  return (
    <MembersOnly>
      <PasswordForm />
    </MembersOnly>
  );
}
