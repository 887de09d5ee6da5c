import type { ReactNode } from "react";
import { SendAlert } from "@/components/alert/SendAlert";

export default function PracticeAlert(): ReactNode {
  return <SendAlert kind="practice" />;
}
