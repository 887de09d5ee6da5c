import { type Href, router } from "expo-router";

/** Back, or to `parent` when this page was opened by its address. */
export function goBack(parent: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: "transparent" },
} as const;
