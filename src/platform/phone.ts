import { type PhoneNumber, presentContactPickerAsync, requestPermissionsAsync } from "expo-contacts/legacy";
import { openSettings } from "expo-linking";
import { sendSMSAsync } from "expo-sms";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";
import type { AddressBookEntry, Phone, Picked } from "@/services/device";
import { links } from "./links";
import { succeeds } from "./outcome";

/** iOS translates labels: "Mobil", "móvil", "cellulare", "portable". */
const MOBILE_LABEL = /m[oó][bv]i|cel|portable|iphone/i;

const mobileRank = ({ label }: PhoneNumber): number => (MOBILE_LABEL.test(label) ? 0 : 1);

// The legacy picker returns the fields themselves. The newer one returns an id, which cannot be
// looked up when the parent has shared only some contacts.
async function pickContact(): Promise<Picked<AddressBookEntry>> {
  // iOS runs its picker outside the app, and needs no permission for it.
  if (Platform.OS === "android" && !(await requestPermissionsAsync()).granted) return "refused";
  const contact = await presentContactPickerAsync();
  if (!contact) return "cancelled";
  const numbers = [...(contact.phoneNumbers ?? [])].sort((a, b) => mobileRank(a) - mobileRank(b));
  const givenNames = [contact.firstName, contact.lastName].filter(Boolean).join(" ");
  return {
    name: contact.name || givenNames || contact.company || "",
    phones: numbers.flatMap(({ number }) => number ?? []),
    emails: (contact.emails ?? []).flatMap(({ email }) => email ?? []),
  };
}

export function createPhone(webAccountUrl: string): Phone {
  return {
    pickContact,
    composeText: (numbers, text) => succeeds(() => sendSMSAsync(numbers, text)),
    openAppSettings: openSettings,
    async openWebAccount() {
      // Some Android phones have no browser that can open inside an app.
      if (!(await succeeds(() => openBrowserAsync(webAccountUrl)))) await links.open(webAccountUrl);
    },
  };
}
