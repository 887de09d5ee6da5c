import { z } from "zod";
import { accountSchema } from "./account";
import { membershipSchema } from "./membership";
import { contactSchema, documentSummarySchema, healthItemSchema, memberSchema } from "./records";

/** Members come by `sortOrder`; everything else in the order it was first saved. */
export const familySchema = z.object({
  account: accountSchema,
  membership: membershipSchema,
  members: z.array(memberSchema),
  healthItems: z.array(healthItemSchema),
  contacts: z.array(contactSchema),
  documents: z.array(documentSummarySchema),
  passwordCount: z.int(),
});

export type Family = z.infer<typeof familySchema>;

/** The kinds of record that belong to a member, and go when the member does. */
export const MEMBER_PARTS = ["healthItems", "contacts", "documents"] as const;
export const FAMILY_KINDS = ["members", ...MEMBER_PARTS] as const;
export type FamilyKind = (typeof FAMILY_KINDS)[number];

export type Profile = Pick<Family, (typeof MEMBER_PARTS)[number]> & { member: Family["members"][number] };

/** One member with all that is theirs. */
export function profileOf(family: Pick<Family, FamilyKind>, member: Profile["member"]): Profile {
  const theirs = (record: { memberId: string }) => record.memberId === member.id;
  return {
    member,
    healthItems: family.healthItems.filter(theirs),
    contacts: family.contacts.filter(theirs),
    documents: family.documents.filter(theirs),
  };
}
