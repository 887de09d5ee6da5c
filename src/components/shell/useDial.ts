import { formatPhone } from "@domain/phone";
import { useApp } from "@/state/contexts";

/** Opens the dialler. A computer may have none and cannot say so, so there the number is shown first. */
export function useDial(): (number: string) => Promise<void> {
  const { device, dialogs } = useApp();
  return async (number) => {
    const dial = () => device.links.open(`tel:${number}`);
    if (device.phone && (await dial())) return;
    const question = {
      title: formatPhone(number),
      text: "Dial this number from any phone.",
      cancelLabel: "Close",
    };
    if (await dialogs.confirm({ ...question, label: "Call from this device" })) await dial();
  };
}
