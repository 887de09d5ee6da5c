import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";

const IGNORED_PATHS = /^\/(welcome|sign-in|create-account|set-pin|console.*)?$/;

interface Props {
  isReady: boolean;
  isSignedIn: boolean;
}

/**
 * After sign-in, navigates to the path that the app was opened at. It is a component, not a hook, because
 * `usePathname` re-renders its caller on every navigation.
 */
export function RedirectAfterSignIn({ isReady, isSignedIn }: Props): null {
  const initialPath = useRef<string | null>(usePathname());
  const wasSignedOut = useRef(false);

  useEffect(() => {
    if (!isReady) return;
    wasSignedOut.current ||= !isSignedIn;
    if (!isSignedIn || !initialPath.current) return;
    if (wasSignedOut.current && !IGNORED_PATHS.test(initialPath.current))
      router.replace(initialPath.current, { withAnchor: true });
    initialPath.current = null;
  }, [isReady, isSignedIn]);

  return null;
}
