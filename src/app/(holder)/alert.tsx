import type { ReactNode } from "react";
import { SendAlert } from "@/components/alert/SendAlert";

export default function Alert(): ReactNode {
  return <SendAlert kind="help" />;
}
