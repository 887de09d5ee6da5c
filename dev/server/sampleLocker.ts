import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { formatDate } from "@domain/dates";
import type { Category, Member } from "@domain/records";
import type { ApiClient } from "./apiClient";
import { drawSpecimen, type Specimen, writeLeaflet } from "./sampleDocuments";

export type SampleMember = Member & { portrait: Buffer };

interface Card extends Pick<Specimen, "issuer" | "colour" | "back"> {
  title: string;
  category: Category;
  number: string;
  daysLeft: number;
  notes?: string;
}

const HEALTH_CARD = {
  title: "Health insurance card",
  category: "insurance",
  issuer: "Northfield Health",
  colour: "#2C7099",
  daysLeft: 358,
  back: [
    "Member services: +1 202 555 0170",
    "Nurse line, day and night: +1 202 555 0171",
    "Group 40418 · Family plan",
  ],
} satisfies Partial<Card>;

const CARDS: Record<"mia" | "ada" | "biscuit", Card[]> = {
  mia: [
    {
      title: "Passport",
      category: "id",
      issuer: "Republic of Examplia",
      colour: "#5560B0",
      number: "X04821973",
      daysLeft: 26,
      notes: "The renewal form is in the desk drawer.",
      back: ["Born 9 March 2015", "If found, return to any passport office."],
    },
    { ...HEALTH_CARD, number: "NH-2204-118" },
    {
      title: "Dental plan",
      category: "insurance",
      issuer: "Brightside Dental",
      colour: "#35805C",
      number: "BD-77310",
      daysLeft: 240,
    },
  ],
  ada: [
    {
      title: "Driving licence",
      category: "licence",
      issuer: "Examplia Motor Office",
      colour: "#A85A2A",
      number: "D512-8840-2291",
      daysLeft: 1150,
      back: ["Class C: cars and light vans", "Must wear glasses or lenses"],
    },
    { ...HEALTH_CARD, number: "NH-2204-116" },
    {
      title: "Debit card",
      category: "payment_card",
      issuer: "Riverside Bank",
      colour: "#2A2D3C",
      number: "4111 1111 1111 1111",
      daysLeft: 820,
      back: ["Lost or stolen: +1 202 555 0180"],
    },
  ],
  biscuit: [
    {
      title: "Rabies certificate",
      category: "medical",
      issuer: "Elm Street Vets",
      colour: "#86508F",
      number: "RV-30952",
      daysLeft: 410,
    },
  ],
};

const ACTION_PLAN = {
  "About Mia": ["Born 9 March 2015. Weight 38 kg.", "Allergic to peanuts and penicillin.", "Has asthma."],
  "Where her medicines are": [
    "Injector: front pocket of the school bag.",
    "Spare injector and inhaler: school office.",
  ],
  "Who to call": [
    "The emergency services first.",
    "Ada Okafor: +1 202 555 0143",
    "Sam Okafor: +1 202 555 0112",
  ],
};

export async function seedLocker(
  api: ApiClient,
  members: Record<keyof typeof CARDS, SampleMember>,
  now: number,
): Promise<void> {
  for (const [who, { id: memberId, name, portrait }] of Object.entries(members)) {
    for (const { issuer, colour, back, daysLeft, ...fields } of CARDS[who as keyof typeof CARDS]) {
      const expiry = format(addDays(now, daysLeft), "yyyy-MM-dd");
      const sides = await drawSpecimen({
        issuer,
        colour,
        back,
        heading: fields.title,
        facts: { Name: name, Number: fields.number, Expires: formatDate(expiry) },
        portrait: ["id", "licence", "medical"].includes(fields.category) ? portrait : undefined,
      });
      const fileKeys = await Promise.all(sides.map((side) => api.upload(side)));
      await api.save("documents", { ...fields, memberId, expiry, fileKeys });
    }
  }
  const fileKeys = [await api.upload(await writeLeaflet("Allergy action plan: Mia Okafor", ACTION_PLAN))];
  await api.save("documents", {
    memberId: members.mia.id,
    title: "Allergy action plan",
    category: "medical",
    fileKeys,
  });
}
