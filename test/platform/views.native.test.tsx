import "react-native-gesture-handler/jestSetup";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import { createNativeViews } from "@/platform/views/views";

jest.mock("react-native-pdf", () => "Pdf");
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Circle: "Circle",
  Marker: "Marker",
  PROVIDER_GOOGLE: "google",
}));

const onIos = Platform.OS === "ios";
const views = createNativeViews({ hasIosMapKey: onIos, hasAndroidMapKey: !onIos });
const propsOf = (type) => screen.UNSAFE_getByType(type).props;

/** Holds the zoom as the viewer screen does. */
function Viewer({ View, ...props }) {
  const [zoom, setZoom] = useState(1);
  return <View uri="file:///cache/copies/file" label="Passport" zoom={zoom} onZoom={setZoom} {...props} />;
}

describe("the map", () => {
  test("is never mounted without this platform's own key", () => {
    expect(
      createNativeViews({ hasIosMapKey: !onIos, hasAndroidMapKey: onIos, webMapKey: "key" }).Map,
    ).toBeNull();
  });

  test("is Google's, and shows the fix inside the whole of its accuracy", () => {
    render(<views.Map lat={47.7} lng={9} accuracyM={2000} />);
    const place = { latitude: 47.7, longitude: 9 };
    expect(propsOf("MapView")).toMatchObject({ provider: "google", region: place });
    expect(propsOf("MapView").region.latitudeDelta * 111_320).toBeGreaterThan(4000);
    expect(propsOf("Circle")).toMatchObject({ center: place, radius: 2000 });
    expect(propsOf("Marker").coordinate).toEqual(place);
  });
});

describe("the PDF view", () => {
  test("reads the file in place, checks certificates, and reports pages and failures", () => {
    const [onPage, onError] = [jest.fn(), jest.fn()];
    render(<Viewer View={views.Pdf} password="open" onPage={onPage} onError={onError} />);
    const pdf = propsOf("Pdf");
    expect(pdf).toMatchObject({
      source: { uri: "file:///cache/copies/file" },
      trustAllCerts: false,
      password: "open",
    });

    pdf.onLoadComplete(4);
    pdf.onPageChanged(3, 4);
    pdf.onLoadComplete(4);
    expect(onPage.mock.calls.map((call) => call.join(" of "))).toEqual(["1 of 4", "3 of 4", "3 of 4"]);

    pdf.onError(new Error("Password required or incorrect password."));
    pdf.onError(new Error("Load pdf failed."));
    expect(onError.mock.calls.flat()).toEqual(["password", "unreadable"]);
  });

  test("follows the zoom buttons, but does not reload under a pinch", () => {
    render(<Viewer View={views.Pdf} />);
    act(() => propsOf("Pdf").onScaleChanged(2.4));
    expect([propsOf(views.Pdf).zoom, propsOf("Pdf").scale]).toEqual([2.4, 1]);

    act(() => propsOf(views.Pdf).onZoom(1));
    expect(propsOf("Pdf").scale).not.toBe(1);
    expect(propsOf("Pdf").scale).toBeCloseTo(1);
    act(() => propsOf(views.Pdf).onZoom(3));
    expect(propsOf("Pdf").scale).toBe(3);
  });
});

describe("the picture view", () => {
  const picture = () => screen.getByLabelText("Passport");

  async function settledPose() {
    await act(() => jest.advanceTimersByTimeAsync(1000));
    return Object.assign({}, ...getAnimatedStyle(picture()).transform);
  }

  function gesture(name, move) {
    fireGestureHandler(getByGestureTestId(name), [
      { state: State.BEGAN },
      { state: State.ACTIVE, scale: 1 },
      move,
      { ...move, state: State.END },
    ]);
    return settledPose();
  }

  beforeEach(async () => {
    jest.useFakeTimers();
    render(<Viewer View={views.Picture} />);
    fireEvent(picture(), "layout", { nativeEvent: { layout: { width: 400, height: 800 } } });
    fireEvent(picture(), "load", { nativeEvent: { source: { width: 2000, height: 1000 } } });
    await settledPose();
  });

  test("a double tap zooms in on its spot, and another zooms out", async () => {
    expect(await gesture("doubleTap", { x: 100, y: 400 })).toMatchObject({ scale: 2.5, translateX: 150 });
    expect(propsOf(views.Picture).zoom).toBe(2.5);
    expect((await gesture("doubleTap", { x: 100, y: 400 })).scale).toBe(1);
  });

  test("a pinch stops at the greatest zoom, and reports it", async () => {
    expect((await gesture("pinch", { scale: 9, focalX: 200, focalY: 400 })).scale).toBe(5);
    expect(propsOf(views.Picture).zoom).toBe(5);
  });

  test("after the zoom button, a drag stops at the picture's edge", async () => {
    act(() => propsOf(views.Picture).onZoom(2));
    await settledPose();
    expect(await gesture("pan", { translationX: 900, translationY: 900 })).toEqual({
      scale: 2,
      translateX: 200,
      translateY: 0,
    });
  });
});
