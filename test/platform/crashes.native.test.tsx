import { once } from "node:events";
import { createServer, request } from "node:http";
import { text } from "node:stream/consumers";
import * as Sentry from "@sentry/react-native";
import { startCrashReports } from "@/platform/crashes/reports";

const MARK = "MARKED";
const CARD_NUMBER = "4111111111111111";
const OWN_FRAME = "\n    at saveDocument (address at index.android.bundle:1:52044)";

const endpoint = createServer();
let reportCrash;

/** The preset's fetch reaches nothing, so this one carries the SDK's request to the endpoint. */
async function fetchOverNode(url, { method, headers, body }) {
  const [answer] = await once(request(url, { method, headers }).end(body), "response");
  return { status: answer.resume().statusCode, headers: new Map() };
}

async function nextReport(cause) {
  const arrival = once(endpoint, "request");
  cause();
  const [incoming, answer] = await arrival;
  const body = await text(incoming);
  answer.end("{}");
  const everything = JSON.stringify([incoming.url, incoming.headers, body]);
  expect(everything).not.toContain(MARK);
  expect(everything).not.toContain(CARD_NUMBER);
  return JSON.parse(body.split("\n")[2]);
}

function crash(message) {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}${OWN_FRAME}` });
}

beforeAll(async () => {
  globalThis.fetch = fetchOverNode;
  await once(endpoint.listen(0, "127.0.0.1"), "listening");
  reportCrash = startCrashReports(`http://key@127.0.0.1:${endpoint.address().port}/1`);

  // The app sets none of these. A library might.
  Sentry.setUser({ email: `${MARK}@example.org` });
  Sentry.setTag("member", MARK);
  Sentry.setExtra("password", MARK);
  Sentry.setContext("device", { name: `${MARK}'s phone`, model: "Pixel 9" });
  Sentry.addBreadcrumb({ message: MARK, data: { url: `https://kinflare.example/?q=${MARK}` } });
  Sentry.getCurrentScope().setTransactionName(`/members/${MARK}`);
  Sentry.getCurrentScope().addAttachment({ filename: "card.txt", data: MARK });
});

afterAll(async () => {
  await Sentry.close();
  endpoint.close().closeAllConnections();
});

test("a report says what failed and where, and nothing about the family", async () => {
  const error = Object.assign(crash(`Cannot save ${MARK} with ${CARD_NUMBER}`), {
    cause: new Error(`https://kinflare.example/v1/passwords?secret=${MARK}`),
    config: { data: MARK },
  });
  const event = await nextReport(() => reportCrash(error));

  expect(event.contexts.device).toEqual({ model: "Pixel 9" });
  expect(event.exception.values[0]).toMatchObject({
    type: "TypeError",
    stacktrace: { frames: [{ function: "saveDocument", lineno: 1 }] },
  });
});

test("lines of a message that look like stack frames are not sent as frames", async () => {
  const notes = `Bad notes:\n    at ${MARK} (index.android.bundle:${CARD_NUMBER}:123)\n${MARK}@main.jsbundle:1:07\n${MARK}@https://example.org/a.js`;
  const event = await nextReport(() => reportCrash(crash(notes)));
  expect(event.exception.values[0].stacktrace.frames).toHaveLength(1);
});

test.each([
  ["text", MARK],
  ["record", { [MARK]: CARD_NUMBER }],
  ["error with a private name", Object.assign(new Error("failed"), { name: `${MARK} Lovelace` })],
])("a thrown %s is reported without its content", async (_kind, thrown) => {
  const event = await nextReport(() => reportCrash(thrown));
  expect(event.exception.values).toMatchObject([{ type: "Error", value: "Message withheld" }]);
});

test("what is not a crash is not sent", async () => {
  const event = await nextReport(() => {
    Sentry.captureMessage("opened the locker");
    reportCrash(new RangeError("after the message"));
  });
  expect(event.exception.values[0].type).toBe("RangeError");
});

test("the native SDK reports nothing by itself, and nothing traces or records", () => {
  const options = Sentry.getClient().getOptions();
  expect(options).toMatchObject({
    maxBreadcrumbs: 0,
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableAutoSessionTracking: false,
  });
  const integrations = options.integrations.map(({ name }) => name);
  expect(integrations).toContain("ReactNativeErrorHandlers");
  expect(integrations.join()).not.toMatch(/Tracing|Replay|Screenshot|ViewHierarchy|Session/);
});
