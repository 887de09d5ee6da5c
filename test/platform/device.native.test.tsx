import { setStringAsync } from "expo-clipboard";
import * as contacts from "expo-contacts/legacy";
import { openURL } from "expo-linking";
import * as location from "expo-location";
import { addNetworkStateListener } from "expo-network";
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { sendSMSAsync } from "expo-sms";
import { openBrowserAsync } from "expo-web-browser";
import { AppState, Platform } from "react-native";
import { createAdapters } from "@/platform/adapters";

// Each mock has only the calls that are safe: reading the clipboard or asking `canOpenURL` fails here.
jest.mock("@react-native-async-storage/async-storage", () => ({ getItem: async () => "yes" }));
jest.mock("@sentry/react-native", () => ({}));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-contacts/legacy", () => ({
  presentContactPickerAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => ({}));
jest.mock("expo-device", () => ({ modelName: "Pixel 9" }));
jest.mock("expo-image-manipulator", () => ({}));
jest.mock("expo-linking", () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock("expo-localization", () => ({ getLocales: () => [{ regionCode: "DE" }] }));
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));
jest.mock("expo-sms", () => ({ sendSMSAsync: jest.fn() }));
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));
jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock("expo-location", () => ({
  Accuracy: { High: "high" },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const apiUrl = "https://kinflare.example";
const onAndroid = Platform.OS === "android";
const subscription = { remove: jest.fn() };
const enterState = (state) => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
let device;

beforeEach(() => {
  jest.resetAllMocks();
  AppState.addEventListener.mockReturnValue(subscription);
  addNetworkStateListener.mockReturnValue(subscription);
  device = createAdapters({ apiUrl }).device;
});

test("a phone calls the configured server, and has no store and no crash reports unless given them", () => {
  const { http, reportCrash, createBilling } = createAdapters({ apiUrl });
  expect([http.defaults.baseURL, reportCrash, createBilling]).toEqual([apiUrl, undefined, undefined]);
  expect(device).toMatchObject({ name: "Pixel 9", region: "DE", tab: null });
  expect(() => createAdapters({})).toThrow("API_URL");
});

describe("location", () => {
  const position = { coords: { latitude: 47.71234, longitude: 9.01234, accuracy: 8 }, timestamp: 1234 };
  const fix = { lat: 47.71234, lng: 9.01234, accuracyM: 8, takenAt: 1234, coarse: false };

  beforeEach(() => {
    location.hasServicesEnabledAsync.mockResolvedValue(true);
    location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    location.getCurrentPositionAsync.mockResolvedValue(position);
  });

  test("asks for high accuracy, and never opens Android's settings dialog", async () => {
    expect(await device.locator.current()).toEqual(fix);
    expect(location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: "high",
      mayShowUserSettingsDialog: false,
    });
  });

  test("marks a fix as coarse when only an approximate one is allowed", async () => {
    const detail = onAndroid ? { android: { accuracy: "coarse" } } : { ios: { accuracy: "reduced" } };
    location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...detail });
    expect(await device.locator.current()).toEqual({ ...fix, coarse: true });
  });

  test("gives the last known fix with its own time, or none", async () => {
    location.getLastKnownPositionAsync.mockResolvedValueOnce(position).mockResolvedValueOnce(null);
    expect([await device.locator.lastKnown(), await device.locator.lastKnown()]).toEqual([fix, null]);
  });

  test("answers null when it is switched off or fails", async () => {
    location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
    expect(await device.locator.current()).toBeNull();
    location.getCurrentPositionAsync.mockRejectedValue(new Error("unavailable"));
    location.getLastKnownPositionAsync.mockRejectedValue(new Error("unauthorized"));
    expect([await device.locator.current(), await device.locator.lastKnown()]).toEqual([null, null]);
  });

  test.each([
    [{ granted: true, canAskAgain: true }, "granted"],
    [{ granted: false, canAskAgain: true }, "undetermined"],
    [{ granted: false, canAskAgain: false }, "denied"],
  ])("reads the permission %j as %s", async (response, permission) => {
    location.getForegroundPermissionsAsync.mockResolvedValue(response);
    location.requestForegroundPermissionsAsync.mockResolvedValue(response);
    expect(await device.locator.permission()).toBe(permission);
    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(await device.locator.requestPermission()).toBe(permission);
  });
});

describe("the address book", () => {
  test("gives numbers as they are stored, mobiles first", async () => {
    contacts.requestPermissionsAsync.mockResolvedValue({ granted: true });
    contacts.presentContactPickerAsync.mockResolvedValue({
      firstName: "Rosa",
      lastName: "Díaz",
      phoneNumbers: [
        { label: "home", number: "202.555.0178" },
        { label: "fax" },
        { label: "móvil", number: "(202) 555-0143" },
      ],
    });
    expect(await device.phone.pickContact()).toEqual({
      name: "Rosa Díaz",
      phones: ["(202) 555-0143", "202.555.0178"],
      emails: [],
    });
  });

  test("needs permission on Android only", async () => {
    contacts.requestPermissionsAsync.mockResolvedValue({ granted: false });
    contacts.presentContactPickerAsync.mockResolvedValue(undefined);
    expect(await device.phone.pickContact()).toBe(onAndroid ? "refused" : "cancelled");
  });
});

test("the SMS composer says only whether it opened", async () => {
  sendSMSAsync.mockResolvedValueOnce({ result: onAndroid ? "unknown" : "cancelled" });
  expect(await device.phone.composeText(["+12025550143"], "I need help")).toBe(true);
  expect(sendSMSAsync).toHaveBeenCalledWith(["+12025550143"], "I need help");

  sendSMSAsync.mockRejectedValueOnce(new Error("No messaging application available"));
  expect(await device.phone.composeText([], "I need help")).toBe(false);
});

test("a number is dialled directly, and a device that cannot says so", async () => {
  expect(await device.links.open("tel:+12025550100")).toBe(true);
  expect(openURL).toHaveBeenCalledWith("tel:+12025550100");
  openURL.mockRejectedValueOnce(new Error("Unable to open URL"));
  expect(await device.links.open("tel:+12025550100")).toBe(false);
});

test("the web account opens inside the app, or else in any browser", async () => {
  await device.phone.openWebAccount();
  expect([openBrowserAsync.mock.calls, openURL.mock.calls]).toEqual([[[apiUrl]], []]);
  openBrowserAsync.mockRejectedValueOnce(new Error("No matching browser activity found"));
  await device.phone.openWebAccount();
  expect(openURL).toHaveBeenCalledWith(apiUrl);
});

test("the clipboard is cleared without being read", async () => {
  setStringAsync.mockResolvedValueOnce(true).mockRejectedValueOnce(new Error("unavailable"));
  expect([await device.writeClipboard(""), await device.writeClipboard("")]).toEqual([true, false]);
  expect(setStringAsync).toHaveBeenCalledWith("");
});

test("presence and reconnects are passed on until cancelled", () => {
  const [onPresence, onReconnect] = [jest.fn(), jest.fn()];
  const cancels = [device.lifecycle.onPresence(onPresence), device.lifecycle.onReconnect(onReconnect)];
  ["inactive", "unknown", "background", "active"].forEach(enterState);
  for (const isConnected of [false, true])
    addNetworkStateListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(onPresence.mock.calls.flat()).toEqual(["inactive", "background", "active"]);
  expect(onReconnect).toHaveBeenCalledTimes(1);
  for (const cancel of cancels) cancel();
  expect(subscription.remove).toHaveBeenCalledTimes(2);
});

test("onReconnect ignores a network event whose state is unchanged", () => {
  const listener = jest.fn();
  device.lifecycle.onReconnect(listener);
  const [emitNetworkState] = addNetworkStateListener.mock.lastCall;
  const state = { type: "WIFI", isConnected: true, isInternetReachable: true };

  emitNetworkState(state);
  emitNetworkState(state);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("the app switcher gets a full blur on iOS, and on Android a secure window for each new activity", () => {
  ["background", "active"].forEach(enterState);
  expect(enableAppSwitcherProtectionAsync.mock.calls).toEqual(onAndroid ? [] : [[1]]);
  expect(new Set(preventScreenCaptureAsync.mock.calls.flat()).size).toBe(onAndroid ? 2 : 0);
});
