import { randomUUID } from "node:crypto";
import { toInstant } from "@domain/clock";
import { RECORD_KINDS } from "@domain/records";
import type { RouteAnswer, RouteName } from "@domain/routes";
import {
  type ApiClient,
  createApiClient,
  type RawInput,
  readAnswer,
  type Site,
  uploadForm,
} from "./apiClient";
import { waitForCode } from "./inbox";

export interface Visit {
  name: RouteName;
  input: RawInput;
  api: ApiClient;
  /** Makes the call and gives its answer. A refusal is thrown. */
  proceed(): Promise<unknown>;
}

interface Tourist {
  /** An account with a pet, and a member of staff. */
  email: string;
  pin: string;
  petId: string;
  staffEmail: string;
  picture: Buffer;
}

/** Calls every route with good input, each call through `visit`, and leaves the family's records as they were. */
export async function tourApi(
  site: Site,
  tourist: Tourist,
  visit: (visit: Visit) => Promise<unknown>,
): Promise<void> {
  const { email, pin, petId: memberId, staffEmail, picture } = tourist;
  const callerOf =
    (api: ApiClient) =>
    <Name extends RouteName>(name: Name, input: RawInput = {}) =>
      visit({ name, input, api, proceed: () => api.fetch(name, input).then(readAnswer) }) as Promise<
        RouteAnswer<Name>
      >;
  const visitor = callerOf(createApiClient(site));

  async function withCode(to: string, ask: () => Promise<{ challengeId: string }>) {
    const since = site.inbox.messages.length;
    return { ...(await ask()), code: await waitForCode(site.inbox, to, since) };
  }
  async function enter(name: "auth.signUp" | "auth.signIn", address: string, client: string) {
    const answer = await withCode(address, () =>
      visitor(name, { body: { email: address, name: "Ada", country: "US" } }),
    );
    const { token } = await visitor("auth.verify", { body: { ...answer, client, deviceName: "Laptop" } });
    return callerOf(createApiClient(site, token));
  }

  await visitor("health");
  const holder = await enter("auth.signUp", email, "web");
  const staff = await enter("auth.signIn", staffEmail, "console");
  await holder("session.get");
  await holder("pin.unlock", { body: { pin } });

  const { fileKey: key } = await holder("files.upload", { body: uploadForm(picture) });
  const id = randomUUID();
  const records = {
    members: await holder("members.get", { params: { id: memberId } }),
    healthItems: { id, memberId, type: "allergy", text: "Bee stings" },
    contacts: { id, memberId, name: "Sam", phone: "(202) 555-0112", email: "sam@example.org" },
    documents: { id, memberId, title: "Microchip card", category: "id", number: "9851", fileKeys: [key] },
    passwords: { id, service: "Vet clinic", secret: "fetch" },
  };
  for (const kind of RECORD_KINDS) {
    const params = { id: records[kind].id };
    await holder(`${kind}.put`, {
      params,
      body: { ...records[kind], updatedAt: toInstant(site.clock.now()) },
    });
    await holder(`${kind}.get`, { params });
    await holder(`${kind}.list`);
  }
  const { account } = await holder("family.get");
  await holder("files.get", { params: { key } });
  await holder("files.preview", { params: { key } });
  await holder("export.get", { query: { includeSecrets: "true" } });
  await holder("alerts.send", {
    body: { id, message: "Help", channels: ["sms", "email"], contactIds: [id], lat: 1, lng: 2 },
  });
  await holder("alerts.get", { params: { id } });
  await holder("alerts.list");

  const call = await staff("console.openCall", { body: await holder("assistant.code") });
  const params = { id: call.id };
  await staff("console.documents", { params });
  await staff("console.file", { params: { ...params, key } });
  await staff("console.send", {
    params,
    body: { id, documentIds: [id], channel: "fax", destination: "2025550147" },
  });
  await staff("console.session");
  await staff("console.endCall", { params });
  await staff("auth.signOut");
  await holder("assistant.actions");
  for (const kind of RECORD_KINDS) await holder(`${kind}.delete`, { params: { id } });

  const address = `backup.${email}`;
  await holder("membership.get");
  await holder("account.put", { body: account });
  await holder("backup.verify", {
    body: await withCode(address, () => holder("backup.request", { body: { address } })),
  });
  await holder("backup.delete");
  await holder("deletion.request", { body: { pin } });
  await holder("deletion.cancel");
  await holder("pin.set", { body: { pin, currentPin: pin } });
  await holder("pin.reset", { body: { pin: "739164" } });
  await holder("pin.lock");
  await holder("pin.undoReset", { body: { pin } });
  const current = (await holder("sessions.list")).items.find((device) => device.current);
  await holder("sessions.delete", { params: { id: current?.id ?? "" } });
}
