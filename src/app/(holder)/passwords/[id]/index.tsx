import type { ReactNode } from "react";
import { PasswordScreen } from "@/components/passwords/PasswordScreen";
import { WithPassword } from "@/components/passwords/WithPassword";

export default function Password(): ReactNode {
  return <WithPassword>{(entry) => <PasswordScreen entry={entry} />}</WithPassword>;
}
