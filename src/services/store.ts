import type { StoreApi } from "zustand/vanilla";

/** A service's state: anyone may watch it, and only the service changes it. */
export type Watchable<State> = Pick<StoreApi<State>, "getState" | "getInitialState" | "subscribe">;
