import type { AddressBookEntry, Picked } from "@/services/device";
import { requestPermission } from "./permissions";
import { showSystemScreen } from "./systemScreen";

/** Numbers as people store them, the invisible direction marks of a pasted one included. */
const ADDRESS_BOOK: AddressBookEntry[] = [
  { name: "Aunt Rosa", phones: ["(202) 555-0143"], emails: ["rosa@example.org"] },
  { name: "Dev Patel (next door)", phones: ["202.555.0178", "1-202-555-0112"], emails: [] },
  { name: "Grandpa Joe", phones: ["\u202a+1 (202) 555\u20110166\u202c"], emails: [] },
  { name: "Siobhán in London", phones: ["+44 (0)20 7946 0958"], emails: ["Siobhan@Example.org"] },
  { name: "School office", phones: [], emails: ["office@school.example.org"] },
];

export async function pickContact(): Promise<Picked<AddressBookEntry>> {
  if ((await requestPermission("contacts")) !== "granted") return "refused";
  const chosen = await showSystemScreen(
    "Address book",
    <>
      {ADDRESS_BOOK.map(({ name, phones, emails }) => (
        <button key={name} className="row" value={name}>
          {name} <small>{[...phones, ...emails].join(" · ")}</small>
        </button>
      ))}
      <button>Cancel</button>
    </>,
  );
  return ADDRESS_BOOK.find(({ name }) => name === chosen) ?? "cancelled";
}
