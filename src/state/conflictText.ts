import type { Conflict } from "@/services/family/conflicts";

export function conflictText({ outcome, names }: Conflict): string {
  const [first, ...others] = names;
  const name = others.length > 0 ? `${first} and ${others.length} more` : first;
  return {
    overwrote: `Your change to ${name} replaced one made on another device.`,
    lost: `Your change to ${name} was replaced by a later one from another device.`,
    notDeleted: `${name} was not deleted, because of a later change on another device.`,
    replaced: `Another device has since changed or deleted ${name}.`,
  }[outcome];
}
