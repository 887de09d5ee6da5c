import { useNavigationState } from "expo-router/react-navigation";
import type { ReactElement, ReactNode } from "react";
import { useStore } from "zustand";
import { FamilyContext, useHolder } from "@/state/contexts";
import { useAction } from "@/state/useAction";
import { Button } from "@/ui/Button";
import { Page } from "@/ui/Screen";
import { EmptyState, Spinner } from "@/ui/status";
import { QuickAlert } from "../alert/QuickAlert";

/** Until the family has been read for the first time. An alert does not have to wait for it. */
function AwaitingFamily(): ReactNode {
  const { connection, family } = useHolder();
  const online = useStore(connection.store, (state) => state.online);
  const retry = useAction(family.refresh);
  return (
    <QuickAlert>
      {(holdToSend) => (
        <Page pageTitle="Opening" layout="centered" footer={!online && holdToSend}>
          {online ? (
            <Spinner label="Opening your family" />
          ) : (
            <EmptyState
              icon="cloud-offline-outline"
              title="Kinflare cannot be reached"
              text="This device needs a connection to fetch your family. We keep trying."
            >
              <Button label="Try again" {...retry} />
            </EmptyState>
          )}
        </Page>
      )}
    </QuickAlert>
  );
}

function WhileUnlocked({ children }: { children: ReactNode }): ReactNode {
  const holder = useHolder();
  const locked = useStore(holder.lock.store, (state) => state.locked);
  const family = useStore(holder.family.store, (state) => state.family);
  if (locked) return null;
  return family ? <FamilyContext value={family}>{children}</FamilyContext> : <AwaitingFamily />;
}

/** A navigator's `screenLayout`: under the lock it keeps its place, but its screens render nothing. */
export function privateScreen({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  const isNavigator = route.name.startsWith("(");
  return isNavigator ? children : <WhileUnlocked>{children}</WhileUnlocked>;
}

interface TabLayoutProps {
  route: { key: string };
  children: ReactElement;
}

// Not `useIsFocused`, which is also false under a pushed screen, where the tab shows during transitions.
function WhileTabSelected({ route, children }: TabLayoutProps): ReactNode {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);
  return isSelected && <WhileUnlocked>{children}</WhileUnlocked>;
}

/** The tab navigator's `screenLayout`. Unselected tabs render nothing, since a browser keeps them focusable. */
export function renderPrivateTab({ route, children }: TabLayoutProps): ReactElement {
  return <WhileTabSelected route={route}>{children}</WhileTabSelected>;
}
