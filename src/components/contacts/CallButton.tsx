import type { Contact } from "@domain/records";
import type { ReactNode } from "react";
import { IconButton } from "@/ui/Button";
import { useDial } from "../shell/useDial";

export function CallButton({ contact: { name, phone } }: { contact: Contact }): ReactNode {
  const dial = useDial();
  return phone ? <IconButton icon="call-outline" label={`Call ${name}`} onPress={() => dial(phone)} /> : null;
}
