import { MINUTE_MS } from "@domain/clock";
import { formatCountdown } from "@domain/dates";
import type { ReactNode } from "react";
import { Chip } from "@/ui/Chip";

export function TimeLeft({ ms }: { ms: number }): ReactNode {
  return <Chip text={`${formatCountdown(ms)} left`} tone={ms > 2 * MINUTE_MS ? "good" : "warning"} />;
}
