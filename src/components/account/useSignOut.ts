import { useApp, useHolder } from "@/state/contexts";
import { useAction } from "@/state/useAction";

/** Signs out. It asks first on a phone, which loses its alert, and anywhere that work would be lost. */
export function useSignOut(): () => void {
  const { auth, device, dialogs } = useApp();
  const { hasUnsent } = useHolder();

  function ask() {
    if (hasUnsent()) {
      const text = "They are only on this device, and signing out erases them. Connect first to keep them.";
      return dialogs.confirm({
        title: "Some changes or alerts have not been sent",
        text,
        label: "Erase them and sign out",
        look: "alert",
      });
    }
    const text =
      "This phone’s copy is erased, and it cannot send alerts until you sign in again. Your account keeps everything.";
    return !device.phone || dialogs.confirm({ title: "Sign out?", text, label: "Sign out" });
  }

  return useAction(async () => (await ask()) && auth.signOut()).onPress;
}
