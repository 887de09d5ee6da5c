import type { Alert } from "@domain/alert";
import { type Cancel, type Clock, SECOND_MS } from "@domain/clock";
import { createStore } from "zustand/vanilla";
import type { Backend } from "../api/backend";
import { isPermanent } from "../api/retry";
import type { Watchable } from "../store";

/** What the server has said about each alert. Null for one that it does not have. */
export interface SentAlerts {
  store: Watchable<Record<string, Alert | null>>;
  note(alert: Alert): void;
  /** Keeps one alert's status live, for as long as a screen shows it. */
  follow(id: string): Cancel;
  forget(): void;
}

const FIRST_POLL_MS = SECOND_MS;
const SLOWEST_POLL_MS = 10 * SECOND_MS;

/** A message is still on its way, or a carrier has yet to confirm a text. */
function mayChange({ deliveries }: Alert): boolean {
  return deliveries.some(
    ({ status, channel, confirmedAt }) =>
      status === "pending" || (status === "delivered" && channel === "sms" && !confirmedAt),
  );
}

export function createSentAlerts(clock: Clock, currentBackend: () => Backend): SentAlerts {
  const store = createStore<Record<string, Alert | null>>(() => ({}));
  const note = (alert: Alert) => store.setState({ [alert.id]: alert });

  function follow(id: string) {
    let cancelTimer: Cancel | undefined;
    let following = true;

    async function poll(pauseMs: number) {
      const known = store.getState()[id];
      if (known && !mayChange(known)) return;
      try {
        const alert = await currentBackend().call("alerts.get", { params: { id } });
        if (following) note(alert);
      } catch (error) {
        if (isPermanent(error)) return store.setState({ [id]: known ?? null });
      }
      if (following)
        cancelTimer = clock.after(pauseMs, () => poll(Math.min(SLOWEST_POLL_MS, pauseMs * 1.25)));
    }

    void poll(FIRST_POLL_MS);
    return () => {
      following = false;
      cancelTimer?.();
    };
  }

  return { store, note, follow, forget: () => store.setState({}, true) };
}
