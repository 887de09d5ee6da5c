import type { z } from "zod";
import type { memberFields } from "@domain/records";
import { type ApiClient, signUp, type Site } from "./apiClient";
import { seedLocker } from "./sampleLocker";
import { PORTRAITS } from "./samplePortraits";
import type { Stack } from "./stack";

export const SAMPLE_LOGINS = { email: "ada@example.org", pin: "2580", staffEmail: "staff@example.org" };

const MEMBERS = {
  ada: {
    kind: "person",
    name: "Ada Okafor",
    dateOfBirth: "1985-06-21",
    heightCm: 168,
    weightKg: 64,
    marks: "Wears glasses for driving",
    bloodType: "A+",
    insurer: "Northfield Health",
    policyNumber: "NH-2204-116",
    physician: "Dr Elena Marsh",
    lastPhysical: "2025-04-15",
    sortOrder: 0,
  },
  mia: {
    kind: "person",
    name: "Mia Okafor",
    dateOfBirth: "2015-03-09",
    heightCm: 146,
    weightKg: 38,
    marks: "Small scar on the left eyebrow",
    bloodType: "O+",
    insurer: "Northfield Health",
    policyNumber: "NH-2204-118",
    physician: "Dr Priya Nair",
    lastPhysical: "2025-08-26",
    sortOrder: 1,
  },
  biscuit: {
    kind: "pet",
    name: "Biscuit",
    dateOfBirth: "2023-09-02",
    heightCm: 38,
    weightKg: 11.5,
    marks: "Beagle with a white blaze and a blue collar. Microchipped.",
    physician: "Elm Street Vets",
    lastPhysical: "2025-06-03",
    sortOrder: 2,
  },
} satisfies Record<string, z.input<typeof memberFields>>;

const HEALTH = [
  ["mia", "allergy", "Peanuts", "Anaphylaxis. Injector in school bag."],
  ["mia", "allergy", "Penicillin", "Rash"],
  ["mia", "condition", "Asthma", "Worse in cold air"],
  ["mia", "medication", "Salbutamol inhaler", "2 puffs when needed"],
  ["biscuit", "medication", "Heartworm tablet", "On the first of each month"],
] as const;

const SAM = { name: "Sam Okafor", phone: "(202) 555-0112", email: "sam@example.org" };
const CONTACTS = [
  ["ada", { ...SAM, relation: "Partner" }],
  ["ada", { name: "Grace Lin", relation: "Neighbour", phone: "(202) 555-0165" }],
  ["mia", { ...SAM, relation: "Father" }],
  ["mia", { name: "Ruth Okafor", relation: "Grandmother", email: "ruth@example.org" }],
] as const;

const PASSWORDS = [
  { service: "City library", username: "2900 4418 7731", pinCode: "0482" },
  {
    service: "Home Wi-Fi",
    username: "Okafor home",
    secret: "maple-otter-lantern-42",
    notes: "The router is under the stairs.",
  },
  {
    service: "Northfield Health",
    username: "ada.okafor",
    secret: "Tulip!Harbour93",
    url: "health.example.org",
  },
  {
    service: "Pharmacy",
    username: "ada@example.org",
    secret: "quiet-Comet-718",
    url: "pharmacy.example.org",
  },
  {
    service: "Riverside Bank",
    username: "aokafor85",
    secret: "v7#Kettle-Ridge",
    securityCode: "604",
    url: "bank.example.org",
  },
  {
    service: "School portal",
    username: "ada.okafor",
    secret: "Pencil-Orbit-2290",
    pinCode: "7351",
    securityCode: "918264",
    url: "portal.example.org",
  },
  {
    service: "Vet clinic",
    username: "ada@example.org",
    secret: "biscuit-Fetches-3",
    url: "vets.example.org",
  },
];

/**
 * Signs up the Okafors through the API, and adds the member of staff. Gives the holder's unlocked session.
 * The PIN is `SAMPLE_LOGINS.pin`.
 */
export async function seedSampleFamily(
  site: Site & Pick<Stack, "addStaff">,
  email = SAMPLE_LOGINS.email,
): Promise<ApiClient> {
  await site.addStaff(SAMPLE_LOGINS.staffEmail);
  const api = await signUp(site, {
    email,
    pin: SAMPLE_LOGINS.pin,
    name: MEMBERS.ada.name,
    phone: "(202) 555-0143",
    deviceName: "Ada's iPhone",
  });

  async function addMember(who: keyof typeof MEMBERS) {
    const portrait = await PORTRAITS[who]();
    return {
      ...(await api.save("members", { ...MEMBERS[who], photoKey: await api.upload(portrait) })),
      portrait,
    };
  }
  const members = {
    ada: await addMember("ada"),
    mia: await addMember("mia"),
    biscuit: await addMember("biscuit"),
  };

  for (const [who, type, text, detail] of HEALTH) {
    await api.save("healthItems", { memberId: members[who].id, type, text, detail });
  }
  for (const [who, contact] of CONTACTS) {
    await api.save("contacts", { ...contact, memberId: members[who].id, alertDefault: true });
  }
  for (const entry of PASSWORDS) await api.save("passwords", entry);
  await seedLocker(api, members, site.clock.now());
  return api;
}
