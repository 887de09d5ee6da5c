import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from "react-native-maps";
import { colors } from "@/theme/tokens";
import type { MapProps, NativeViews } from "@/ui/nativeViews";
import type { BuildSettings } from "../settings";

const METRES_PER_DEGREE = 111_320;
/** A few streets, so that the parent can tell that the place is right. */
const MIN_SPAN_M = 400;
const ACCURACY_FILL = `${colors.alert}22`;

function LocationMap({ lat, lng, accuracyM }: MapProps): ReactNode {
  const centre = { latitude: lat, longitude: lng };
  const span = Math.max(MIN_SPAN_M, 3 * (accuracyM ?? 0)) / METRES_PER_DEGREE;
  return (
    <View accessible role="img" aria-label="Map of your location" style={styles.still}>
      <MapView
        provider={PROVIDER_GOOGLE}
        region={{ ...centre, latitudeDelta: span, longitudeDelta: span }}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        {accuracyM !== null && (
          <Circle center={centre} radius={accuracyM} fillColor={ACCURACY_FILL} strokeColor={colors.alert} />
        )}
        <Marker coordinate={centre} pinColor={colors.alert} />
      </MapView>
    </View>
  );
}

/** Google's map crashes the app when it is mounted without a key. */
export function mapFor({ hasIosMapKey, hasAndroidMapKey }: BuildSettings): NativeViews["Map"] {
  return (Platform.OS === "ios" ? hasIosMapKey : hasAndroidMapKey) ? LocationMap : null;
}

// A finger that lands on the map must still scroll the screen down to Send.
const styles = StyleSheet.create({ still: { flex: 1, pointerEvents: "none" } });
