import type { ReactNode } from "react";
import type { Paged } from "@/state/usePaged";
import { Button } from "@/ui/Button";

/** Scrolling shows more by itself. This is for a window too tall to scroll, and for screen readers. */
export function ShowMore({ showMore }: Pick<Paged<unknown>, "showMore">): ReactNode {
  return showMore && <Button look="plain" size="compact" label="Show more" onPress={showMore} />;
}
