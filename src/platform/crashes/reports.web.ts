import { crashOptions } from "./options";

/** As on the phone, but the SDK is fetched apart, so that the sign-in page does not wait for it. */
export function startCrashReports(dsn: string): (error: unknown) => void {
  const loading = import("@sentry/react-native").then(
    ({ init, captureException }) => {
      init(crashOptions(dsn));
      return captureException;
    },
    () => null,
  );
  return (error) => void loading.then((capture) => capture?.(error));
}
