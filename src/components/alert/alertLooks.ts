import type { Alert, AlertKind } from "@domain/alert";
import type { ChipProps } from "@/ui/Chip";

export const STATUS_LOOKS: Record<Alert["status"], Required<ChipProps>> = {
  queued: { text: "Queued", tone: "warning", icon: "time-outline" },
  sending: { text: "Sending", tone: "warning", icon: "time-outline" },
  sent: { text: "Sent", tone: "good", icon: "checkmark" },
  partial: { text: "Partly sent", tone: "warning", icon: "checkmark" },
  failed: { text: "Not sent", tone: "bad", icon: "warning-outline" },
};

export const KIND_LABELS: Record<AlertKind, string> = {
  help: "Alert",
  safe: "I’m safe",
  practice: "Practice",
};
