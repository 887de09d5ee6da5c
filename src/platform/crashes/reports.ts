import { captureException, init } from "@sentry/react-native";
import { crashOptions } from "./options";

/** Reports uncaught errors from now on, and returns the way to report one that a boundary caught. */
export function startCrashReports(dsn: string): (error: unknown) => void {
  init(crashOptions(dsn));
  return (error) => void captureException(error);
}
