import { type Alert, ALERT_RETRY_PERIOD_MS } from "@domain/alert";
import type { AlertContent } from "@domain/alertText";
import { MINUTE_MS, SECOND_MS } from "@domain/clock";
import { ApiError, hasCode } from "@domain/errors";
import { createStore } from "zustand/vanilla";
import type { Adapters } from "../adapters";
import type { Backend } from "../api/backend";
import { waitAtMost } from "../api/deadline";
import { createRetryLoop, isPermanent, type RetryLoop } from "../api/retry";
import { inBackground } from "../background";
import type { FamilyService } from "../family/family";
import { newId } from "../ids";
import type { Stored } from "../storage/storedValues";
import type { Vault } from "../storage/vault";
import type { Watchable } from "../store";
import { describeFix, isFresh, type LocationService, newerFix, secondsSince } from "./location";

export type OutgoingAlert = Stored<"alerts">[number];
export type NewAlert = Pick<OutgoingAlert, "kind" | "message" | "channels" | "contactIds">;

const CONTACT_SYNC_WAIT_MS = 2 * SECOND_MS;
/** A practice alert that is queued for longer fails, so that it cannot arrive unexpectedly hours later. */
const PRACTICE_TIMEOUT_MS = 10 * MINUTE_MS;
/** Without a response in this time, the phase becomes `queued`, in which the SMS composer is offered. */
const RESPONSE_TIMEOUT_MS = 3 * SECOND_MS;

/** The alerts that the server has not finished with. It runs while the app is locked. */
export interface AlertQueue {
  store: Watchable<{ outgoing: OutgoingAlert[] }>;
  /** Stores the alert, gives the location up to 10 s, and sends it. Returns its id. */
  raise(alert: NewAlert, options?: { locateAfresh: boolean }): string;
  /** Stops waiting, for a fix or for the next retry. */
  sendNow(id: string): void;
  /** Cancels a waiting alert, or dismisses a failed one. */
  remove(id: string): void;
  retryAll(): void;
  stop(): void;
}

interface Dependencies extends Pick<Adapters, "clock" | "device"> {
  backend: Backend;
  /** Presents the PIN, which every kind of alert but a call for help needs. */
  unlockedBackend: Backend;
  vault: Vault;
  location: LocationService;
  family: FamilyService;
  /** `cancelled` when the parent's cancel came too late. */
  onAccepted(alert: Alert, cancelled: boolean): void;
}

export function isWaiting({ phase }: OutgoingAlert): boolean {
  return phase !== "accepted" && phase !== "failed";
}

export function contentOf({ kind, message, fix, raisedAt }: OutgoingAlert, now: number): AlertContent {
  return { kind, message, ...describeFix(fix, now), waitedS: secondsSince(raisedAt, now) };
}

/** Whether an edit that changes who gets alerts has yet to reach the server. */
export function hasContactEdits({ queue }: FamilyService): boolean {
  return queue.store
    .getState()
    .queue.some(({ kind, action }) => kind === "contacts" || (kind === "members" && action === "delete"));
}

function listUnsyncedContactIds(family: FamilyService): string[] {
  if (!hasContactEdits(family)) return [];
  const contacts = family.store.getState().family?.contacts ?? [];
  return contacts.map(({ id }) => id).filter((id) => !family.isSynced(id));
}

/** Nobody gets an old call for help once the parent is safe, nor an old "I'm safe" after a new call. */
function isOutdatedBy({ kind }: NewAlert, earlier: OutgoingAlert): boolean {
  return kind === "safe" ? earlier.phase === "accepted" : kind === "help" && earlier.kind === "safe";
}

export async function openAlertQueue({
  clock,
  device,
  backend,
  unlockedBackend,
  vault,
  location,
  family,
  onAccepted,
}: Dependencies): Promise<AlertQueue> {
  const restored = ((await vault.read("alerts")) ?? []).map((alert): OutgoingAlert =>
    isWaiting(alert) ? { ...alert, phase: "queued" } : alert,
  );
  const store = createStore(() => ({ outgoing: restored }));
  const all = () => store.getState().outgoing;
  const findWaiting = (id: string) => all().find((alert) => alert.id === id && isWaiting(alert));
  const loops = new Map<string, RetryLoop>();
  const cancelledIds = new Set<string>();
  let timersRun = true;
  let stopped = false;

  function keep(outgoing: OutgoingAlert[]) {
    store.setState({ outgoing });
    // A full disk must not stop an alert.
    inBackground(vault.write("alerts", outgoing));
  }
  const update = (id: string, change: Partial<OutgoingAlert>) =>
    keep(all().map((alert) => (alert.id === id ? { ...alert, ...change } : alert)));
  const updateIfWaiting: typeof update = (id, change) => findWaiting(id) && update(id, change);
  const drop = (id: string) => keep(all().filter((alert) => alert.id !== id));
  const noteAccepted = (alert: Alert) => onAccepted(alert, cancelledIds.delete(alert.id));

  /** Starts afresh, so that no hung request holds it up. The server sends nothing twice for one id. */
  function keepTrying(id: string, work: (id: string) => Promise<void>) {
    if (stopped) return;
    loops.get(id)?.stop();
    const loop = createRetryLoop(clock, () => work(id));
    loops.set(id, loop);
    void loop.run();
  }

  async function postAlert({ id, kind, channels, contactIds, raisedAt }: OutgoingAlert) {
    if (clock.now() - raisedAt >= ALERT_RETRY_PERIOD_MS) {
      return update(id, { phase: "failed", error: "Kinflare could not be reached for 24 hours." });
    }
    if (kind === "practice" && clock.now() - raisedAt >= PRACTICE_TIMEOUT_MS) {
      return update(id, { phase: "failed", error: "The practice could not be sent within 10 minutes." });
    }
    // "I'm safe" must not overtake the call for help that it answers.
    if (kind === "safe" && all().find(isWaiting)?.id !== id) return update(id, { phase: "queued" });
    if (timersRun && hasContactEdits(family)) await waitAtMost(clock, CONTACT_SYNC_WAIT_MS, family.refresh());

    const unsyncedIdsAtSend = listUnsyncedContactIds(family);
    const alert = findWaiting(id);
    if (!alert) return;
    const body = { id, channels, contactIds, ...contentOf(alert, clock.now()) };
    const response = await (kind === "help" ? backend : unlockedBackend).call("alerts.send", { body });
    noteAccepted(response);
    const recipientIds = contactIds ?? response.deliveries.map(({ contactId }) => contactId);
    const unsyncedContactIds = unsyncedIdsAtSend.filter((contactId) => recipientIds.includes(contactId));
    if (unsyncedContactIds.length === 0) return drop(id);
    update(id, { phase: "accepted", unsyncedContactIds, error: null });
    repeatForSyncedContacts();
  }

  async function attempt(id: string) {
    const alert = findWaiting(id);
    if (!alert) return;
    const cancelResponseTimer = clock.after(RESPONSE_TIMEOUT_MS, () =>
      updateIfWaiting(id, { phase: "queued" }),
    );
    try {
      await postAlert(alert);
    } catch (error) {
      // A practice that went out hours later would only frighten people.
      const givesUp = isPermanent(error) || (alert.kind === "practice" && hasCode(error, "RATE_LIMITED"));
      const reason = error instanceof ApiError && !hasCode(error, "UNAVAILABLE") ? error.message : null;
      updateIfWaiting(id, { phase: givesUp ? "failed" : "queued", error: reason });
      if (givesUp) return;
      if (alert.kind !== "safe" && !isFresh(alert.fix, clock.now())) void location.search();
      throw error;
    } finally {
      cancelResponseTimer();
    }
  }

  /** Its request may have arrived although no answer did. */
  async function askAboutCancelled(id: string) {
    await backend.call("alerts.get", { params: { id } }).then(noteAccepted, (error: unknown) => {
      if (!isPermanent(error)) throw error;
    });
  }

  function sendNow(id: string) {
    if (findWaiting(id)?.phase === "locating") update(id, { phase: "sending" });
    if (findWaiting(id)) keepTrying(id, attempt);
  }

  function repeatForSyncedContacts() {
    for (const { id, phase, raisedAt, unsyncedContactIds } of all()) {
      if (phase !== "accepted") continue;
      if (clock.now() - raisedAt >= ALERT_RETRY_PERIOD_MS) drop(id);
      else if (unsyncedContactIds.some(family.isSynced)) {
        update(id, { phase: "sending" });
        sendNow(id);
      }
    }
  }

  const subscriptions = [
    family.store.subscribe(repeatForSyncedContacts),
    location.store.subscribe(({ fix }, before) => {
      if (fix === before.fix) return;
      for (const alert of all().filter(isWaiting)) {
        if (alert.kind !== "safe") update(alert.id, { fix: newerFix(alert.fix, fix, clock.now()) });
      }
    }),
    store.subscribe(({ outgoing }, before) => {
      const first = outgoing.find(isWaiting);
      if (
        first?.kind === "safe" &&
        first.phase === "queued" &&
        before.outgoing.find(isWaiting)?.id !== first.id
      )
        sendNow(first.id);
    }),
    // Timers stop in the background, so an alert that waited there for anything might never leave.
    device.lifecycle.onPresence((presence) => {
      timersRun = presence !== "background";
      if (!timersRun) all().forEach(({ id }) => sendNow(id));
    }),
  ];

  return {
    store,
    sendNow,

    retryAll() {
      all().forEach(({ id, phase }) => (phase === "sending" || phase === "queued") && sendNow(id));
      repeatForSyncedContacts();
    },

    remove(id) {
      const mayHaveLeft = findWaiting(id) && loops.has(id);
      drop(id);
      if (!mayHaveLeft) return;
      cancelledIds.add(id);
      keepTrying(id, askAboutCancelled);
    },

    raise(request, options) {
      const id = newId(device.crypto);
      const wantsFix = request.kind !== "safe";
      const fix = wantsFix ? location.store.getState().fix : null;
      keep([
        ...all().filter((earlier) => !isOutdatedBy(request, earlier)),
        {
          ...request,
          id,
          fix,
          raisedAt: clock.now(),
          phase: "locating",
          unsyncedContactIds: [],
          error: null,
        },
      ]);

      if (!wantsFix || (isFresh(fix, clock.now()) && !options?.locateAfresh)) sendNow(id);
      else void location.search().then(() => findWaiting(id)?.phase === "locating" && sendNow(id));
      return id;
    },

    stop() {
      stopped = true;
      subscriptions.forEach((cancel) => cancel());
      loops.forEach((loop) => loop.stop());
    },
  };
}
