import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import type { Lifecycle } from "@/services/device";

export const lifecycle: Lifecycle = {
  onPresence(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active" || state === "inactive" || state === "background") listener(state);
    });
    return () => subscription.remove();
  },

  onReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
