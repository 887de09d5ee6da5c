import type { ErrorEvent, Exception, ReactNativeOptions, StackFrame } from "@sentry/react-native";

const ERROR_TYPE = /^[A-Za-z]*(Error|Exception|Rejection)$/;
/** A phone's bundle, or one of the web app's hashed chunks. */
const OWN_BUNDLE = /(?:^|\/)(index\.android\.bundle|main\.jsbundle|[\w[\]+-]+-[0-9a-f]{32}\.js)$/;

function rebuildFrame(frame: StackFrame, message: string): StackFrame[] {
  const { lineno, colno } = frame;
  const bundle = OWN_BUNDLE.exec(frame.filename ?? "")?.[1];
  if (!bundle || lineno === undefined || colno === undefined) return [];
  // A stack starts with the message, whose own lines can be taken for frames. Hermes columns move by one.
  if ([colno, colno - 1].some((column) => new RegExp(`${lineno}:0*${column}`).test(message))) return [];
  return [{ filename: `app:///${bundle}`, function: frame.function, lineno, colno, in_app: true }];
}

function rebuildException({ type = "", value = "", mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE.test(type) ? type : "Error",
    // Any message may quote what was being handled: a name, a number, a password.
    value: "Message withheld",
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: (stacktrace?.frames ?? []).flatMap((frame) => rebuildFrame(frame, value)) },
  };
}

/** Builds a new event from the few fields that say where the code failed, and so holds nothing else. */
function rebuildEvent(event: ErrorEvent): ErrorEvent | null {
  if (!event.exception?.values) return null;
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: event.exception.values.map(rebuildException) },
  };
}

/** Crashes only. Tracing and replay are left unnamed, since even a rate of 0 would install them. */
export function crashOptions(dsn: string): ReactNativeOptions {
  return {
    dsn,
    beforeSend(event, hint) {
      // Attachments travel beside the event.
      hint.attachments = [];
      return rebuildEvent(event);
    },
    // It would make an exception of every message.
    attachStacktrace: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    // What the native SDK catches by itself never passes through `beforeSend`.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  };
}
