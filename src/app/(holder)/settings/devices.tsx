import type { ReactNode } from "react";
import { Devices } from "@/components/account/Devices";
import { goBack } from "@/components/shell/navigation";
import { List } from "@/ui/Card";
import { Screen } from "@/ui/Screen";

export default function SignedInDevices(): ReactNode {
  return (
    <Screen title="Devices" kicker="Signed in now" onBack={() => goBack("/settings")}>
      <List>
        <Devices />
      </List>
    </Screen>
  );
}
