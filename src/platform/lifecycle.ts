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
    // Android emits an event for every signal strength change, with an identical state.
    let previousStateKey: string | undefined;
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      const stateKey = `${type} ${isConnected} ${isInternetReachable}`;
      if (stateKey === previousStateKey) return;
      previousStateKey = stateKey;
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
