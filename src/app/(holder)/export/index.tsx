import type { ReactNode } from "react";
import { Takeaways } from "@/components/account/Takeaways";
import { goBack } from "@/components/shell/navigation";
import { List } from "@/ui/Card";
import { Screen } from "@/ui/Screen";

export default function Export(): ReactNode {
  return (
    <Screen title="Export" kicker="Opens without Kinflare" onBack={() => goBack("/settings")}>
      <List>
        <Takeaways />
      </List>
    </Screen>
  );
}
