import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { HolderContext } from "@/state/contexts";
import type { Holder } from "@/state/createApp";
import { Underneath, useWide } from "@/ui/layout";
import { SurroundContext } from "@/ui/Screen";
import { Wash } from "@/ui/Wash";
import { LockCover } from "../lock/LockCover";
import { AlertingBoundary } from "./AlertingBoundary";
import { Sidebar } from "./Sidebar";

/** Around a signed-in parent's navigator: the sidebar in a wide window, and the lock over both. */
export function HolderShell({ holder, children }: { holder: Holder; children: ReactNode }): ReactNode {
  const wide = useWide();
  const locked = useStore(holder.lock.store, (state) => state.locked);

  useEffect(() => {
    const interruptedForm = !locked && holder.drafts.takeInterrupted();
    if (interruptedForm) router.navigate(interruptedForm);
  }, [holder, locked]);

  return (
    <HolderContext value={holder}>
      <AlertingBoundary>
        <Underneath covered={locked}>
          <View style={styles.shell}>
            {wide && <Wash />}
            {wide && !locked && <Sidebar />}
            <View style={styles.pages}>
              <SurroundContext value={wide ? "sidebar" : null}>{children}</SurroundContext>
            </View>
          </View>
        </Underneath>
        {locked && (
          <View style={StyleSheet.absoluteFill}>
            <LockCover />
          </View>
        )}
      </AlertingBoundary>
    </HolderContext>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: "row" },
  pages: { flex: 1 },
});
