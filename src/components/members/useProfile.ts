import { type Profile, profileOf } from "@domain/family";
import { useLocalSearchParams } from "expo-router";
import { useFamily } from "@/state/contexts";

/** The member whose id is in the address, with all that is theirs. */
export function useProfile(): Profile | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  const family = useFamily();
  const member = family.members.find((candidate) => candidate.id === id);
  return member && profileOf(family, member);
}
