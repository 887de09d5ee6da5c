import type { ReactNode } from "react";
import { NewPinSteps } from "@/components/lock/NewPinSteps";
import { useApp } from "@/state/contexts";
import { Button } from "@/ui/Button";

export default function SetPin(): ReactNode {
  const { auth } = useApp();
  return (
    <NewPinSteps title="Choose a PIN" onChosen={auth.setFirstPin}>
      <Button look="plain" size="compact" label="Sign out" onPress={auth.signOut} />
    </NewPinSteps>
  );
}
