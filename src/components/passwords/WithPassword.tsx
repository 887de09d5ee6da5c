import { hasCode } from "@domain/errors";
import type { PasswordEntry } from "@domain/records";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { useHolder } from "@/state/contexts";
import { useRemote } from "@/state/useRemote";
import { Screen } from "@/ui/Screen";
import { HoldNotice } from "../account/HoldNotice";
import { Loaded } from "../shell/Loaded";
import { Missing } from "../shell/Missing";
import { goBack } from "../shell/navigation";

/** Fetches the entry whose id is in the address, or says why it cannot be opened. */
export function WithPassword({ children }: { children(entry: PasswordEntry): ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { backend } = useHolder();
  const entry = useRemote(
    useCallback(() => backend.call("passwords.get", { params: { id } }), [backend, id]),
  );

  if (entry.value) return children(entry.value);
  if (hasCode(entry.error, "NOT_FOUND", "INVALID_REQUEST")) return <Missing what="password" />;
  return (
    <Screen title="Password" onBack={() => goBack("/passwords")}>
      {hasCode(entry.error, "HELD_AFTER_RESET") ? (
        <HoldNotice />
      ) : (
        <Loaded remote={entry} offline="Passwords need a connection">
          {children}
        </Loaded>
      )}
    </Screen>
  );
}
