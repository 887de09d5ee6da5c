import { PRESET_MESSAGES } from "@domain/alertText";
import type { ApiError } from "@domain/errors";
import { withStatus } from "@domain/membership";
import type { Conflict } from "@/services/family/conflicts";
import { type App, createApp, type Holder } from "@/state/createApp";
import { createMemoryBackend, type MemoryBackend } from "./backend/memoryBackend";
import { createNetwork } from "./backend/network";
import { createTestDevice } from "./device/testDevice";
import { contactForm, healthForm, memberForm, type Saving } from "./edits";
import { createManualClock, type ManualClock } from "./manualClock";

export const EMAIL = "ada@example.org";
export const PIN = "0482";
export const WRONG_PIN = "9051";
export const SAM_PHONE = "+12025550187";

const addedTo = <Item>(before: Item[], after: Item[]) => after.filter((item) => !before.includes(item));

/** The app on one device. Each action resolves when the app has nothing left to do at this moment. */
function install(flavour: "phone" | "browser", clock: ManualClock, backend: MemoryBackend) {
  const device = createTestDevice(flavour, clock);
  const network = createNetwork(backend);
  const settled = <Result>(work?: Result) => Promise.resolve(work).finally(() => clock.advance(0));

  async function answerCode(to: string, request: Promise<{ challengeId: string }>) {
    await settled(user.app.auth.signIn({ ...(await request), code: backend.lastCode(to) }));
  }

  const user = {
    device,
    network,
    app: undefined as unknown as App,
    /** Every toast and conflict so far, across restarts. */
    toasts: [] as string[],
    conflicts: [] as Conflict[],
    get holder() {
      return user.app.auth.store.getState().holder as Holder;
    },
    get locked() {
      return user.holder.lock.store.getState().locked;
    },
    get family() {
      return user.holder.family.store.getState().family;
    },
    get edits() {
      return user.holder.family.queue.store.getState();
    },
    get outgoing() {
      return user.holder.alerts.store.getState().outgoing;
    },

    /** Also a restart, or a reload. */
    launch() {
      const { isRunning, ...adapters } = device.boot();
      user.app = createApp({ ...adapters, http: network.connect(isRunning) });
      user.app.toasts.store.subscribe(({ shown }, before) =>
        user.toasts.push(...addedTo(before.shown, shown).map(({ text }) => text)),
      );
      user.app.auth.store.subscribe(({ holder }) =>
        holder?.family.conflicts.store.subscribe(({ untold }, before) =>
          user.conflicts.push(...addedTo(before.untold, untold)),
        ),
      );
      return settled();
    },
    async signUp(email = EMAIL) {
      const body = { email, name: "Ada Okafor", country: "US" };
      await answerCode(email, user.app.publicBackend.call("auth.signUp", { body }));
    },
    async signIn(backupAddress?: string) {
      const body = { email: EMAIL, via: backupAddress ? ("backup" as const) : null };
      await answerCode(backupAddress ?? EMAIL, user.app.publicBackend.call("auth.signIn", { body }));
    },
    /** "opened", or the code of the refusal. */
    enter: (pin = PIN) =>
      settled(user.holder.lock.unlock(pin)).then(
        () => "opened",
        (error: ApiError) => error.code,
      ),
    async enterWrong(times: number) {
      const outcomes = [];
      while (outcomes.length < times) outcomes.push(await user.enter(WRONG_PIN));
      return outcomes.at(-1);
    },
    reopen: () => user.launch().then(() => user.enter()),
    lock: () => settled(user.holder.lock.lock()),
    refresh: () => settled(void user.holder.family.refresh()),
    save: ({ id, edits, files }: Saving) => settled(user.holder.family.save(edits, files).then(() => id)),
    raise: ({ kind = "help", contactIds = null, message = PRESET_MESSAGES[kind] } = {}) =>
      settled(user.holder.alerts.raise({ kind, message, contactIds, channels: ["sms", "email"] })),
    goOffline: () => network.fail("unreachable"),
    goOnline() {
      network.mend();
      return settled(device.reconnect());
    },
    async leaveFor(ms: number) {
      device.setPresence("background");
      await clock.advance(ms);
      await settled(device.setPresence("active"));
    },
  };
  return user;
}

export type User = ReturnType<typeof install>;

/** One in-memory server and one true clock, with any number of devices. */
export function createWorld() {
  const clock = createManualClock();
  const backend = createMemoryBackend(clock);
  const account = () => backend.state.holders.get(EMAIL);

  async function open(flavour: "phone" | "browser") {
    const user = install(flavour, clock, backend);
    await user.launch();
    return user;
  }

  return {
    ...{ clock, backend, account, open },
    messages: backend.state.messages,
    serverFamily: () => backend.familyOf(EMAIL),
    setMembership(status: "active" | "expired") {
      account().membership = withStatus(account().membership, { status }, clock.now());
    },
    /** Signs a device out from elsewhere. */
    revoke({ holder }: User) {
      backend.state.sessions = backend.state.sessions.filter(
        ({ token }) => token !== holder.connection.token(),
      );
    },
    isOpenOnServer: ({ holder }: User) =>
      backend.state.sessions.some(
        ({ token, unlockedUntil }) => token === holder.connection.token() && unlockedUntil > clock.now(),
      ),
    /** Another device, signed in and unlocked. */
    async join(flavour: "phone" | "browser") {
      const user = await open(flavour);
      await user.signIn();
      await user.enter();
      return user;
    },
  };
}

/** Ada's unlocked phone, with Maya, her peanut allergy, and Sam to alert. */
export async function startFamily() {
  const world = createWorld();
  const phone = await world.open("phone");
  await phone.signUp();
  await phone.app.auth.setFirstPin(PIN);
  await world.clock.advance(0);
  const memberId = await phone.save(memberForm({ name: "Maya" }));
  await phone.save(healthForm({ memberId, text: "Peanuts" }));
  const samId = await phone.save(contactForm({ memberId, name: "Sam Okafor", phone: SAM_PHONE }));
  await world.clock.advance(1000);
  phone.network.requests.length = 0;
  return { ...world, phone, memberId, samId };
}
