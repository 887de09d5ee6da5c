import type { ReactNode } from "react";
import { SignInSteps } from "@/components/auth/SignInSteps";
import { goBack } from "@/components/shell/navigation";
import { useApp } from "@/state/contexts";

export default function SignIn(): ReactNode {
  return (
    <SignInSteps
      title="Sign in"
      text="We send you a code. If your email is on the phone you lost, it can go to your backup address."
      offersBackup
      onAnswer={useApp().auth.signIn}
      onBack={() => goBack("/welcome")}
    />
  );
}
