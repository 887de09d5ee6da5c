import { formatAccuracy, formatCoordinate, formatDuration, mapUrl } from "@domain/alertText";
import { SECOND_MS } from "@domain/clock";
import { type ReactNode, useEffect } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { isFresh, secondsSince } from "@/services/alerts/location";
import type { Fix } from "@/services/device";
import { useApp, useHolder } from "@/state/contexts";
import { useNow } from "@/state/useNow";
import { colors, space, tones } from "@/theme/tokens";
import { Announced } from "@/ui/Announced";
import { Button, IconButton } from "@/ui/Button";
import { cardSurface, Divided, List } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { useNativeViews } from "@/ui/nativeViews";
import { FactRow, Row } from "@/ui/Row";
import { Notice } from "@/ui/status";

function FoundLocation({ fix }: { fix: Fix }): ReactNode {
  const { links } = useApp().device;
  const { Map } = useNativeViews();
  const now = useNow(10 * SECOND_MS);
  const fresh = isFresh(fix, now);
  const tone = fresh && !fix.coarse ? "good" : "warning";
  const title = tone === "good" ? "Location found" : "Approximate location";
  return (
    <View style={[cardSurface, styles.card]}>
      {Map && (
        <View style={styles.map}>
          <Map {...fix} />
        </View>
      )}
      <Divided style={styles.rows}>
        <Announced message={title}>
          <Row
            leading={<Icon name="navigate" color={tones[tone].text} />}
            title={title}
            subtitle={fresh ? null : `From ${formatDuration(secondsSince(fix.takenAt, now))} ago`}
            chip={fix.accuracyM === null ? null : { text: `Within ${formatAccuracy(fix.accuracyM)}`, tone }}
          />
        </Announced>
        {!Map && (
          <FactRow
            label="The map link points to"
            value={`${formatCoordinate(fix.lat)}, ${formatCoordinate(fix.lng)}`}
          >
            <IconButton
              icon="open-outline"
              label="Open in Google Maps"
              onPress={() => links.open(mapUrl(fix) ?? "")}
            />
          </FactRow>
        )}
      </Divided>
    </View>
  );
}

/** Starts locating as soon as it is shown, and says what the alert's link will be. */
export function LocationCard(): ReactNode {
  const { device, presence } = useApp();
  const { location } = useHolder();
  const { permission, fix, searching } = useStore(location.store);
  const inFront = useStore(presence, (state) => state.inFront);
  const allow = () => location.askPermission().then(location.search);

  useEffect(() => void location.askPermission().then(location.search), [location]);
  // Also on the way back from the phone's settings.
  useEffect(() => void (inFront && location.search()), [location, inFront]);

  if (fix) return <FoundLocation fix={fix} />;
  if (permission && permission !== "granted") {
    const hint =
      permission === "denied" && !device.phone ? " Allow it in this site’s settings in your browser." : "";
    return (
      <Notice
        icon="location-outline"
        title="Location is not allowed"
        text={`Kinflare needs it to add a map link, so that your contacts can find you. You can still send the alert without one.${hint}`}
      >
        {permission === "denied" && device.phone ? (
          <Button look="quiet" size="compact" label="Open Settings" onPress={device.phone.openAppSettings} />
        ) : (
          <Button
            look="quiet"
            size="compact"
            label={permission === "denied" ? "Check again" : "Allow location"}
            onPress={allow}
          />
        )}
      </Notice>
    );
  }
  if (searching || !permission) {
    return (
      <List>
        <Row
          leading={<ActivityIndicator aria-hidden color={colors.action} />}
          title="Finding your location"
          subtitle="You can send without waiting"
        />
      </List>
    );
  }
  return (
    <Notice
      icon="location-outline"
      title="No location yet"
      text="Check that location is switched on. If none is found, the alert goes without a map link."
    >
      <Button look="quiet" size="compact" label="Try again" onPress={location.search} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden" },
  map: { height: 200 },
  rows: { paddingHorizontal: space.lg },
});
