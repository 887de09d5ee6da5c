import type { ReactNode } from "react";
import { DocumentScreen } from "@/components/locker/DocumentScreen";
import { WithDocument } from "@/components/locker/WithDocument";

export default function Document(): ReactNode {
  return <WithDocument>{(document) => <DocumentScreen document={document} />}</WithDocument>;
}
