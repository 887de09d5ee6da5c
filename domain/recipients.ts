import { type Channel, CHANNELS, MAX_RECIPIENTS } from "./alert";
import { ApiError, invalidField } from "./errors";
import type { Contact } from "./records";

/** Allows each address to be corrected once. Repeats are not rate limited, so they need this bound. */
const MAX_ADDRESSES_PER_ALERT = 2 * MAX_RECIPIENTS * CHANNELS.length;

type Reachable = Pick<Contact, "id" | "phone" | "email" | "alertDefault">;

/** One person, with every contact entry that lists them. */
export type Person<Entry extends Reachable = Contact> = [Entry, ...Entry[]];

export interface PlannedDelivery {
  contactId: string;
  channel: Channel;
  /** Null for a contact that the server does not know. */
  address: string | null;
}

export function addressOn(channel: Channel, contact: Reachable): string | null {
  return channel === "sms" ? contact.phone : contact.email;
}

/** They share an address and differ in none: a couple with one mailbox and two mobiles is two people. */
function isSamePerson(entries: Reachable[], contact: Reachable): boolean {
  const comparisons = entries.flatMap((entry) =>
    CHANNELS.filter((channel) => addressOn(channel, entry) && addressOn(channel, contact)).map(
      (channel) => addressOn(channel, entry) === addressOn(channel, contact),
    ),
  );
  return comparisons.length > 0 && comparisons.every(Boolean);
}

/** A grandmother listed under three children is one person. */
export function groupPeople<Entry extends Reachable>(contacts: Entry[]): Person<Entry>[] {
  const people: Person<Entry>[] = [];
  const byAddress = new Map<string, Set<Person<Entry>>>();
  for (const contact of contacts) {
    const addresses = [contact.phone, contact.email].filter((address) => address !== null);
    const candidates = addresses.flatMap((address) => [...(byAddress.get(address) ?? [])]);
    const known = candidates.find((entries) => isSamePerson(entries, contact));
    const person: Person<Entry> = known ?? [contact];
    if (known) known.push(contact);
    else people.push(person);
    for (const address of addresses)
      byAddress.set(address, (byAddress.get(address) ?? new Set<Person<Entry>>()).add(person));
  }
  return people;
}

export function reachableOn(person: Reachable[], channels: readonly Channel[]): Channel[] {
  return CHANNELS.filter(
    (channel) => channels.includes(channel) && person.some((entry) => addressOn(channel, entry)),
  );
}

/** Everyone flagged for alerts whom these channels reach. Only the first `MAX_RECIPIENTS` get one. */
export function flaggedPeople<Entry extends Reachable>(
  contacts: Entry[],
  channels: readonly Channel[] = CHANNELS,
): Person<Entry>[] {
  return groupPeople(contacts).filter(
    (person) => person.some((entry) => entry.alertDefault) && reachableOn(person, channels).length > 0,
  );
}

export function countDefaultRecipients(contacts: Reachable[]): number {
  return Math.min(MAX_RECIPIENTS, flaggedPeople(contacts).length);
}

/** One delivery for each distinct address that `contacts` have on `channels`. */
function planAddressDeliveries(contacts: Reachable[], channels: Channel[]): PlannedDelivery[] {
  const byAddress = new Map<string, PlannedDelivery>();
  for (const contact of contacts) {
    for (const channel of CHANNELS) {
      const address = channels.includes(channel) ? addressOn(channel, contact) : null;
      if (address && !byAddress.has(address))
        byAddress.set(address, { contactId: contact.id, channel, address });
    }
  }
  return [...byAddress.values()];
}

/** The deliveries of a new alert: to `contactIds`, or without them to the flagged contacts. */
export function planDeliveries(
  contacts: Reachable[],
  { channels, contactIds }: { channels: Channel[]; contactIds?: string[] | null },
): PlannedDelivery[] {
  const selectedChannels = CHANNELS.filter((channel) => channels.includes(channel));
  const unknownIds = [...new Set(contactIds)].filter((id) => !contacts.some((contact) => contact.id === id));
  const people = contactIds
    ? groupPeople(contacts.filter(({ id }) => contactIds.includes(id)))
    : flaggedPeople(contacts, selectedChannels).slice(0, MAX_RECIPIENTS);
  if (people.length > MAX_RECIPIENTS) {
    throw invalidField("contactIds", `An alert goes to at most ${MAX_RECIPIENTS} people.`);
  }

  const unknown = unknownIds.flatMap((contactId) =>
    selectedChannels.map((channel) => ({ contactId, channel, address: null })),
  );
  const planned = [...planAddressDeliveries(people.flat(), selectedChannels), ...unknown];
  if (planned.length === 0) throw new ApiError("NO_RECIPIENTS");
  return planned;
}

/** The deliveries that a repeated alert adds: addresses that its contacts have gained since `existing`. */
export function planRepeatDeliveries(
  contacts: Reachable[],
  channels: Channel[],
  existing: PlannedDelivery[],
): PlannedDelivery[] {
  const contactIds = new Set(existing.map(({ contactId }) => contactId));
  const usedAddresses = new Set(existing.map(({ address }) => address).filter(Boolean));
  const people = groupPeople(contacts.filter(({ id }) => contactIds.has(id))).slice(0, MAX_RECIPIENTS);
  return planAddressDeliveries(people.flat(), channels)
    .filter(({ address }) => !usedAddresses.has(address))
    .slice(0, MAX_ADDRESSES_PER_ALERT - usedAddresses.size);
}
