import type { ReactNode } from "react";
import { Missing } from "@/components/shell/Missing";

export default function NotFound(): ReactNode {
  return <Missing what="page" />;
}
