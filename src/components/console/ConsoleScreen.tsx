import { type ReactNode, useCallback } from "react";
import type { Backend } from "@/services/api/backend";
import { useApp } from "@/state/contexts";
import { useRemote } from "@/state/useRemote";
import { space } from "@/theme/tokens";
import { Button } from "@/ui/Button";
import { Inline } from "@/ui/layout";
import { Mark } from "@/ui/Mark";
import { Page } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { Loaded } from "../shell/Loaded";
import { ConfirmCaller } from "./ConfirmCaller";
import { OpenCall } from "./OpenCall";

export function ConsoleScreen({ backend }: { backend: Backend }): ReactNode {
  const { staff } = useApp();
  const session = useRemote(useCallback(() => backend.call("console.session"), [backend]));
  return (
    <Page pageTitle="Assistant console" width="page">
      <Inline gap={space.md}>
        <Mark size={36} />
        <Text variant="heading" style={{ flexGrow: 1, flexBasis: 200 }}>
          Kinflare assistant console
        </Text>
        <Text variant="secondary">{session.value?.email}</Text>
        <Button look="quiet" size="compact" label="Sign out" onPress={staff.signOut} />
      </Inline>
      <Loaded remote={session} offline="The console needs a connection">
        {({ call, sends }) =>
          call ? (
            <OpenCall key={call.id} {...{ backend, call, sends }} onChanged={session.reload} />
          ) : (
            <ConfirmCaller backend={backend} onOpened={session.reload} />
          )
        }
      </Loaded>
    </Page>
  );
}
