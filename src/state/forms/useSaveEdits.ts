import type { NewEdit } from "@/services/family/family";
import { useHolder } from "../contexts";
import type { DraftForm } from "./useForm";

/** Stores a form's edits with its new files. The draft is dropped only once they are safe on the device. */
export function useSaveEdits(
  form: Pick<DraftForm<object>, "files" | "discard">,
): (...edits: NewEdit[]) => Promise<void> {
  const { family } = useHolder();
  return async (...edits) => {
    await family.save(edits, form.files);
    form.discard();
  };
}
