import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "@/theme/tokens";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Inline, useWide } from "@/ui/layout";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { goBack } from "../shell/navigation";
import { Devices } from "./Devices";
import { Takeaways } from "./Takeaways";

interface StepProps {
  number: number;
  title: string;
  text: string;
  action?: ReactNode;
  children?: ReactNode;
}

const BADGE_SIZE = 36;

function Step({ number, title, text, action, children }: StepProps): ReactNode {
  const wide = useWide();
  return (
    <Card style={[styles.step, wide && styles.wideStep]}>
      <Inline gap={space.md}>
        <View style={styles.badge}>
          <Text variant="strong" color={colors.white} allowFontScaling={false}>
            {number}
          </Text>
        </View>
        <View style={styles.words}>
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
          <Text variant="secondary">{text}</Text>
        </View>
        {action}
      </Inline>
      {children && <View style={wide && styles.indented}>{children}</View>}
    </Card>
  );
}

export function LostPhone(): ReactNode {
  const wide = useWide();
  return (
    <Screen
      title="Lost your phone?"
      kicker="Everything is still here"
      width={wide ? "page" : "form"}
      onBack={wide ? undefined : () => goBack("/settings")}
    >
      <Step
        number={1}
        title="Sign the phone out"
        text="It loses access at once, and erases its saved copy the next time it connects."
      >
        <Devices />
      </Step>
      <Step number={2} title="Take what you need" text="Files open on any computer, without Kinflare.">
        <Takeaways />
      </Step>
      <Step
        number={3}
        title="Change your PIN"
        text="Do this if someone may have seen it."
        action={
          <Button
            look="quiet"
            size="compact"
            label="Change PIN"
            onPress={() => router.push("/settings/pin")}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { gap: space.xs },
  wideStep: { padding: space.xl },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.action,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  indented: { marginLeft: BADGE_SIZE + space.md },
});
