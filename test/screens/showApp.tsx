import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { View } from "react-native";
import { AppProviders } from "@/components/shell/AppProviders";
import { DOUBLE_TAP_INTERVAL_MS } from "@/ui/DoubleTapGuard";
import type { NativeViews } from "@/ui/nativeViews";
import type { ManualClock } from "../manualClock";
import { PIN, startFamily, type User } from "../world";

const VIEWS: NativeViews = {
  Map: (props) => <View testID="map" {...props} />,
  Picture: (props) => <View testID="picture" {...props} />,
  Pdf: (props) => <View testID="pdf" {...props} />,
};

const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const isText = (value: unknown) => typeof value === "string";

function nativeViews(nodes = [screen.toJSON()].flat()) {
  return nodes.flatMap((node) => (isText(node) ? [] : [node, ...nativeViews(node.children ?? [])]));
}

/** A phone crashes on text outside <Text>, where a browser shows it. */
const strayTexts = () =>
  nativeViews()
    .flatMap(({ type, children }) => (type === "Text" ? [] : children))
    .filter(isText);

/** Every text and string prop in the tree, hidden or not. */
export function wholeTree(): string {
  return nativeViews()
    .flatMap(({ props, children }) => [...Object.values(props), props.source?.uri, ...(children ?? [])])
    .filter(isText)
    .join("\n");
}

/** Shows a phone's app, and gives the means to work it as a parent does. */
export async function showApp({ phone, clock }: { phone: User; clock: ManualClock }, views = {}) {
  renderRouter("src/app", {
    wrapper: ({ children }) => (
      <AppProviders app={phone.app} views={{ ...VIEWS, ...views }}>
        {children}
      </AppProviders>
    ),
  });

  async function perform(action?: () => unknown) {
    await act(async () => void (await action?.()));
    await act(() => clock.advance(0));
    expect(strayTexts()).toEqual([]);
  }
  async function press(label: string | RegExp) {
    act(() => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));
    // Not awaited: the promise of a handler that opens a dialog stays pending until the next press.
    await perform(() => void fireEvent.press(screen.getByLabelText(label)));
  }

  async function enterPin(pin = PIN, submitLabel = "Unlock") {
    for (const digit of pin) fireEvent.press(screen.getByLabelText(digit));
    await press(submitLabel);
  }

  await perform(() => fireEvent(screen.root, "insetsChange", { nativeEvent: SAFE_AREA }));
  return {
    ...{ perform, press, enterPin },
    type: (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text),
    wait: (ms: number) => perform(() => clock.jump(ms)),
  };
}

export async function renderLockedApp(views = {}) {
  const world = await startFamily();
  await world.phone.launch();
  return { ...world, ...(await showApp(world, views)) };
}

export async function renderUnlockedApp(views = {}) {
  const app = await renderLockedApp(views);
  await app.enterPin();
  return app;
}
