import { createTakeaway, type Takeaway } from "@/services/takeaway";
import { useApp, useHolder } from "./contexts";

export function useTakeaway(): Takeaway {
  return createTakeaway(useApp(), useHolder());
}
