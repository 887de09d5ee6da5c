import { hasCode } from "@domain/errors";
import type { ReactNode } from "react";
import { errorText } from "@/state/errorText";
import type { Remote } from "@/state/useRemote";
import { Button } from "@/ui/Button";
import { EmptyState, Spinner } from "@/ui/status";

interface Props<Value> {
  remote: Remote<Value>;
  /** The title when the server cannot be reached: "Passwords need a connection". */
  offline: string;
  children(value: Value): ReactNode;
}

/** Server data, or its spinner, or why it is not here. */
export function Loaded<Value>({
  remote: { value, error, reload },
  offline,
  children,
}: Props<Value>): ReactNode {
  if (value !== undefined) return children(value);
  if (!error) return <Spinner />;
  const unreachable = hasCode(error, "UNAVAILABLE");
  return (
    <EmptyState
      icon={unreachable ? "cloud-offline-outline" : "alert-circle-outline"}
      title={unreachable ? offline : "This did not open"}
      text={errorText(error)}
    >
      <Button look="quiet" label="Try again" onPress={reload} />
    </EmptyState>
  );
}
