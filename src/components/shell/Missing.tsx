import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { EmptyState } from "@/ui/status";
import { goBack } from "./navigation";

/** For an address whose record is gone. `what` is as in "profile". */
export function Missing({ what }: { what: string }): ReactNode {
  return (
    <Screen title="Not found" onBack={() => goBack()}>
      <EmptyState
        icon="search-outline"
        title={`This ${what} is not here`}
        text="It may have been deleted, or the address may be wrong."
      >
        <Button label="Go to Home" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
