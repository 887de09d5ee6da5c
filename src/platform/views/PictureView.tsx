import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { PictureViewProps } from "@/ui/nativeViews";
import { clampZoom, fitInside, type Point, type Size, zoomAfterDoubleTap } from "./zoom";

const UNMEASURED: Size = { width: 1, height: 1 };

/** The picture's scale, and how far its centre lies from the view's. */
type Pose = { x: number; y: number; scale: number };

/** No edge of the picture may be pulled in past the view's. */
function keepInView({ x, y, scale }: Pose, view: Size, picture: Size): Pose {
  "worklet";
  const fitted = fitInside(view, picture);
  const slackX = Math.max(0, (fitted.width * scale - view.width) / 2);
  const slackY = Math.max(0, (fitted.height * scale - view.height) / 2);
  return { x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY), scale };
}

/** Keeps what lies under the fingers where it is. */
function zoomAbout(focus: Point, scale: number, pose: Pose, view: Size, picture: Size): Pose {
  "worklet";
  const growth = scale / pose.scale;
  const x = focus.x - view.width / 2;
  const y = focus.y - view.height / 2;
  return keepInView({ x: x + (pose.x - x) * growth, y: y + (pose.y - y) * growth, scale }, view, picture);
}

export function PictureView({ uri, label, zoom, onZoom }: PictureViewProps): ReactNode {
  const [view, setView] = useState(UNMEASURED);
  const [picture, setPicture] = useState(UNMEASURED);
  const pose = useSharedValue<Pose>({ x: 0, y: 0, scale: zoom });
  const settledZoom = useSharedValue(zoom);

  const settle = (scale: number) => {
    "worklet";
    settledZoom.set(scale);
    scheduleOnRN(onZoom, scale);
  };

  const pinch = Gesture.Pinch()
    .withTestId("pinch")
    .onChange(({ focalX, focalY, scaleChange }) => {
      const scale = clampZoom(pose.get().scale * scaleChange);
      pose.set(zoomAbout({ x: focalX, y: focalY }, scale, pose.get(), view, picture));
    })
    .onEnd(() => settle(pose.get().scale));

  const pan = Gesture.Pan()
    .withTestId("pan")
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = pose.get();
      pose.set(keepInView({ x: x + changeX, y: y + changeY, scale }, view, picture));
    });

  const doubleTap = Gesture.Tap()
    .withTestId("doubleTap")
    .numberOfTaps(2)
    .onEnd((tap) => {
      const scale = zoomAfterDoubleTap(settledZoom.get());
      pose.set(withTiming(zoomAbout(tap, scale, pose.get(), view, picture)));
      settle(scale);
    });

  const glideTo = useEffectEvent((scale: number) => {
    const centre = { x: view.width / 2, y: view.height / 2 };
    pose.set(withTiming(zoomAbout(centre, scale, pose.get(), view, picture)));
  });

  // Follows the zoom buttons. A zoom that a gesture reported is already on its way, about its own focus.
  useEffect(() => {
    if (zoom === settledZoom.get()) return;
    settledZoom.set(zoom);
    glideTo(zoom);
  }, [zoom, settledZoom]);

  const posed = useAnimatedStyle(() => {
    const { x, y, scale } = pose.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
        <View style={styles.fill} onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}>
          <Animated.Image
            source={{ uri }}
            accessible
            aria-label={label}
            resizeMode="contain"
            // Android would otherwise decode only as many pixels as the unzoomed view shows.
            resizeMethod="scale"
            onLoad={({ nativeEvent }) => setPicture(nativeEvent.source)}
            style={[styles.picture, posed]}
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: "hidden" },
  picture: { flex: 1 },
});
