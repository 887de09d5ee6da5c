import { SIDE_LABELS } from "@domain/labels";
import type { ReactNode } from "react";
import { Segmented } from "@/ui/choices";

const SIDES = SIDE_LABELS.map((label, value) => ({ label, value }));

export function SideTabs({
  fileKeys,
  side,
  onChange,
}: {
  fileKeys: string[];
  side: number;
  onChange(side: number): void;
}): ReactNode {
  return (
    fileKeys.length > 1 && <Segmented tabs label="Side" options={SIDES} value={side} onChange={onChange} />
  );
}
