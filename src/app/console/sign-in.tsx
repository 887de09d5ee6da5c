import type { ReactNode } from "react";
import { SignInSteps } from "@/components/auth/SignInSteps";
import { useApp } from "@/state/contexts";

export default function StaffSignIn(): ReactNode {
  return (
    <SignInSteps
      title="Assistant console"
      text="For Kinflare staff. Sign in with your work email."
      onAnswer={useApp().staff.signIn}
    />
  );
}
