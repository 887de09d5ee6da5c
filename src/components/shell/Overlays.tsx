import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useApp } from "@/state/contexts";
import { colors } from "@/theme/tokens";
import { Button } from "@/ui/Button";
import { Dialog } from "@/ui/Dialog";
import { Underneath } from "@/ui/layout";
import { Mark } from "@/ui/Mark";
import { Toasts } from "@/ui/Toast";

/** The mark on a plain ground: while the app starts, and in the phone's app switcher. */
export function PlainCover(): ReactNode {
  return (
    <View role="img" aria-label="Kinflare" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Mark size={96} />
    </View>
  );
}

/** What is drawn over every screen: the open dialog, toasts, and the cover. */
export function Overlays({ children }: { children: ReactNode }): ReactNode {
  const { dialogs, toasts, presence, device } = useApp();
  const question = useStore(dialogs.store, ({ open }) => open);
  const shown = useStore(toasts.store, (state) => state.shown);
  const inFront = useStore(presence, (state) => state.inFront);
  return (
    <>
      <Underneath covered={question !== null}>{children}</Underneath>
      <Toasts toasts={shown} />
      {question && (
        <Dialog
          key={question.title}
          title={question.title}
          text={question.text}
          cancelLabel={question.cancelLabel}
          onCancel={dialogs.cancel}
        >
          {question.options.map(({ label, look = "quiet", value }, index) => (
            <Button key={index} label={label} look={look} onPress={() => question.answer(value)} />
          ))}
        </Dialog>
      )}
      {device.phone && !inFront && <PlainCover />}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: "center", justifyContent: "center", backgroundColor: colors.ground },
});
