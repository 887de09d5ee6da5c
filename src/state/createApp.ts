import { createStore } from "zustand/vanilla";
import type { Adapters } from "@/services/adapters";
import { type Backend, createBackend } from "@/services/api/backend";
import { type Auth, createAuth } from "@/services/auth";
import { inBackground } from "@/services/background";
import { createSecretClipboard, type SecretClipboard } from "@/services/clipboard";
import { type HolderServices, openHolder } from "@/services/holder";
import { createStaffAuth, type StaffAuth } from "@/services/staffAuth";
import type { Watchable } from "@/services/store";
import { showConflicts } from "./conflictToasts";
import { createDialogs, type Dialogs } from "./dialogs";
import { type Drafts, openDrafts } from "./drafts";
import { showRejectedEdits } from "./rejectionToasts";
import { createToasts, type Toasts } from "./toasts";

export interface Holder extends HolderServices {
  drafts: Drafts;
}

export interface App extends Adapters {
  /** For the routes that need no session. */
  publicBackend: Backend;
  auth: Auth<Holder>;
  staff: StaffAuth;
  clipboard: SecretClipboard;
  presence: Watchable<{ inFront: boolean }>;
  toasts: Toasts;
  dialogs: Dialogs;
}

/** Builds the services and the stores from an entry's adapters. */
export function createApp(adapters: Adapters): App {
  const { clock, device } = adapters;
  const toasts = createToasts(clock);
  const dialogs = createDialogs();
  const clipboard = createSecretClipboard(adapters);
  const presence = createStore(() => ({ inFront: true }));

  device.lifecycle.onPresence((now) => presence.setState({ inFront: now === "active" }));
  device.plainCopies.releaseAll();

  // Both may name a member.
  function clearOverlays() {
    toasts.clear();
    dialogs.cancel();
  }

  const auth = createAuth<Holder>(adapters, async (connection, accountId) => {
    const services = await openHolder(adapters, connection, accountId, () =>
      toasts.problem("That alert had already gone out. Tell your contacts if you are safe."),
    );
    services.lock.store.subscribe(({ locked }, before) => locked && !before.locked && clearOverlays());
    const stopConflictToasts = showConflicts(services, { clock, toasts, presence });
    const stopRejectionToasts = showRejectedEdits(services, toasts);
    return {
      ...services,
      drafts: await openDrafts(device, services.vault),
      close(options) {
        stopConflictToasts();
        stopRejectionToasts();
        return services.close(options);
      },
    };
  });

  auth.store.subscribe(({ holder }, before) => {
    if (holder || !before.holder) return;
    clearOverlays();
    inBackground(clipboard.clear());
  });

  device.tab?.guardClose(() => {
    const { holder, revoked } = auth.store.getState();
    if (!holder) return revoked?.hasUnsent ?? false;
    return holder.hasUnsent() || Object.values(holder.drafts.store.getState()).some(Boolean);
  });

  return {
    ...adapters,
    auth,
    clipboard,
    presence,
    toasts,
    dialogs,
    staff: createStaffAuth(adapters),
    publicBackend: createBackend(adapters),
  };
}
