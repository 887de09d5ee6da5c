import type { Adapters } from "./adapters";
import { type AlertQueue, isWaiting, openAlertQueue } from "./alerts/alertQueue";
import { createLocation, type LocationService } from "./alerts/location";
import { createSentAlerts, type SentAlerts } from "./alerts/sentAlerts";
import { type Backend, createBackend } from "./api/backend";
import type { Connection } from "./api/connection";
import { createRetryLoop } from "./api/retry";
import { type AssistantCodes, createAssistantCodes } from "./assistantCode";
import type { Billing } from "./billing";
import { type FamilyService, openFamily } from "./family/family";
import { createPreviews, type Previews } from "./family/previews";
import { type AutoLock, startAutoLock } from "./lock/autoLock";
import { type Lock, openLock } from "./lock/lock";
import { openSessionFacts, type SessionFactsService } from "./lock/sessionFacts";
import { openVault, type Vault } from "./storage/vault";

/** The services of one signed-in account. They are built at sign-in and dropped whole at sign-out. */
export interface HolderServices {
  accountId: string;
  connection: Connection;
  /** For the routes behind the PIN. */
  backend: Backend;
  vault: Vault;
  session: SessionFactsService;
  lock: Lock;
  autoLock: AutoLock;
  family: FamilyService;
  previews: Previews;
  location: LocationService;
  alerts: AlertQueue;
  sentAlerts: SentAlerts;
  assistantCode: AssistantCodes;
  billing: Billing | null;
  hasUnsent(): boolean;
  /** Stops everything and erases the device's copy. Unsent work stays sealed, if asked. */
  close(options: { keepUnsent: boolean }): Promise<void>;
}

export async function openHolder(
  adapters: Adapters,
  connection: Connection,
  accountId: string,
  onCancelledTooLate: () => void,
): Promise<HolderServices> {
  const { clock, device } = adapters;
  const vault = await openVault(device, accountId);
  const session = await openSessionFacts(clock, connection.backend, vault);
  const lock = await openLock({ clock, device, connection, session, vault });
  const isLocked = () => lock.store.getState().locked;
  const autoLock = await startAutoLock(adapters, vault, () => isLocked() || lock.lock());
  const backend = createBackend(adapters, lock.authorize);

  const family = await openFamily({ clock, device, backend, vault, serverNow: session.serverNow });
  const previews = createPreviews(family.files, device.plainCopies);
  const assistantCode = createAssistantCodes(backend, session.serverNow);
  const location = createLocation(clock, device.locator);
  const sentAlerts = createSentAlerts(clock, () => (isLocked() ? connection.backend : backend));
  const alerts = await openAlertQueue({
    ...{ clock, device, vault, location, family },
    backend: connection.backend,
    unlockedBackend: backend,
    onAccepted(alert, cancelled) {
      sentAlerts.note(alert);
      if (cancelled) onCancelledTooLate();
    },
  });

  const hasUnsent = () =>
    vault.unreadable.size > 0 ||
    family.queue.unsent().length > 0 ||
    alerts.store.getState().outgoing.some(isWaiting);

  // It repeats until the server answers, and so also finds out when an outage is over.
  const sessionCheck = createRetryLoop(clock, session.refresh);

  /** At launch, unlock, resume and reconnect. Nothing waits for it. */
  function catchUp() {
    alerts.retryAll();
    void sessionCheck.run();
    // The server may have missed the last lock, or the app may have been closed while open.
    if (isLocked()) lock.lock();
    else void family.refresh();
  }

  function dropPrivateData() {
    previews.closeAll();
    if (!device.phone) [family, sentAlerts, location, assistantCode].forEach((service) => service.forget());
  }

  const subscriptions = [
    device.lifecycle.onReconnect(catchUp),
    device.lifecycle.onPresence((presence) => presence === "active" && catchUp()),
    connection.store.subscribe(({ online }, before) => before.online && !online && sessionCheck.run()),
    lock.store.subscribe(({ locked }, before) => {
      if (locked === before.locked) return;
      if (locked) {
        dropPrivateData();
        void sessionCheck.run();
      } else {
        autoLock.touch();
        catchUp();
      }
    }),
  ];
  catchUp();

  return {
    ...{ accountId, connection, backend, vault, session, lock, autoLock },
    ...{ family, previews, location, alerts, sentAlerts, assistantCode, hasUnsent },
    billing: adapters.createBilling?.(connection.token) ?? null,

    close({ keepUnsent }) {
      subscriptions.forEach((cancel) => cancel());
      [sessionCheck, lock, autoLock, family, alerts].forEach((service) => service.stop());
      dropPrivateData();
      return vault.erase(keepUnsent && hasUnsent() ? family.queue.unsentFiles() : null);
    },
  };
}
