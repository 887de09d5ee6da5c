import { router } from "expo-router";
import { useApp, useFamily } from "@/state/contexts";

/** Opens the form for a new contact or document, first asking whose it is where that is not obvious. */
export function useAddForMember(what: "contacts" | "documents"): () => Promise<void> {
  const { dialogs } = useApp();
  const { members } = useFamily();
  return async () => {
    if (members.length === 0) return router.push("/members/new");
    const title = what === "contacts" ? "Who is the contact for?" : "Whose document is it?";
    const options = members.map(({ id, name }) => ({ label: name, value: id }));
    const memberId = options.length === 1 ? options[0]?.value : await dialogs.choose({ title, options });
    if (memberId) router.push(`/members/${memberId}/${what}/new`);
  };
}
