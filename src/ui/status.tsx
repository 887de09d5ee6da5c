import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, radius, space, type Tone, tones } from "@/theme/tokens";
import { Announced } from "./Announced";
import { Card, cardSurface } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Inline } from "./layout";
import { Text } from "./Text";

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  text?: string | null;
  /** What to do next. */
  children?: ReactNode;
}

/** Something the parent should know before going on. */
export function Notice({ icon, tone = "warning", title, text, children }: Props): ReactNode {
  const { text: ink, fill } = tones[tone];
  return (
    <View style={[tone === "neutral" ? cardSurface : { backgroundColor: fill }, styles.notice]}>
      <Icon name={icon} size={22} color={ink} />
      <View style={styles.words}>
        <Announced message={`${title}. ${text ?? ""}`}>
          <Text variant="strong" color={tone === "neutral" ? colors.ink : ink}>
            {title}
          </Text>
          {text ? (
            <Text variant="secondary" color={ink}>
              {text}
            </Text>
          ) : null}
        </Announced>
        {children ? <Inline>{children}</Inline> : null}
      </View>
    </View>
  );
}

/** Stands where a list has nothing to show, or where one piece of news is the whole screen. */
export function EmptyState({ icon, tone, title, text, children }: Props): ReactNode {
  const { text: ink, fill } = tone ? tones[tone] : { text: colors.ink, fill: colors.badge };
  return (
    <Card style={styles.empty}>
      <View style={[styles.badge, { backgroundColor: fill }]}>
        <Icon name={icon} size={34} color={ink} />
      </View>
      <Text variant="heading" headingLevel={2} centered>
        {title}
      </Text>
      {text ? (
        <Text color={colors.muted} centered style={styles.emptyText}>
          {text}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

export function Spinner({ label = "Loading" }: { label?: string }): ReactNode {
  return <ActivityIndicator aria-label={label} size="large" color={colors.action} style={styles.spinner} />;
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: space.md, padding: space.lg, borderRadius: radius.card },
  words: { flex: 1, gap: space.md },
  empty: { alignItems: "center", paddingVertical: space.xxl, paddingHorizontal: space.xl },
  badge: { padding: space.xl, borderRadius: radius.pill },
  emptyText: { maxWidth: 400 },
  spinner: { padding: space.xxl },
  track: {
    height: space.sm,
    overflow: "hidden",
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  bar: { height: "100%", borderRadius: radius.pill, backgroundColor: colors.action },
});
