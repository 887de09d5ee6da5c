import { formatDate } from "@domain/dates";
import type { Profile } from "@domain/family";
import { CARE_LABELS, HEALTH_HEADINGS, NONE_RECORDED } from "@domain/labels";
import { HEALTH_TYPES, type HealthType, type Member } from "@domain/records";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "@/theme/tokens";
import { Card, List } from "@/ui/Card";
import type { IconName } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { SectionLabel } from "@/ui/SectionLabel";
import { Text } from "@/ui/Text";

const ICONS: Record<HealthType, IconName> = {
  allergy: "warning-outline",
  condition: "pulse-outline",
  medication: "medical-outline",
};

function Vitals({ bloodType, heightCm, weightKg }: Member): ReactNode {
  const vitals = {
    "Blood type": bloodType,
    Height: heightCm && `${heightCm} cm`,
    Weight: weightKg && `${weightKg} kg`,
  };
  return (
    <Card style={styles.vitals}>
      {Object.entries(vitals).map(([label, value], index) => (
        <View key={label} accessible style={[styles.vital, index > 0 && styles.laterVital]}>
          <Text variant="heading">{value || "–"}</Text>
          <Text variant="secondary">{label}</Text>
        </View>
      ))}
    </Card>
  );
}

function Rows({ children }: { children: ReactNode[] }): ReactNode {
  if (children.some(Boolean)) return <List>{children}</List>;
  return (
    <Text color={colors.muted} style={styles.none}>
      {NONE_RECORDED}
    </Text>
  );
}

export function HealthFacts({ member, healthItems }: Profile): ReactNode {
  return (
    <>
      <Vitals {...member} />
      {HEALTH_TYPES.map((type) => (
        <Fragment key={type}>
          <SectionLabel>{HEALTH_HEADINGS[type]}</SectionLabel>
          <Rows>
            {healthItems
              .filter((item) => item.type === type)
              .map(({ id, text, detail }) => (
                <Row
                  key={id}
                  icon={ICONS[type]}
                  tone={type === "allergy" ? "bad" : "neutral"}
                  title={text}
                  subtitle={detail}
                />
              ))}
          </Rows>
        </Fragment>
      ))}
    </>
  );
}

export function CareFacts({ kind, insurer, policyNumber, physician, lastPhysical }: Member): ReactNode {
  const labels = CARE_LABELS[kind];
  return (
    <>
      <SectionLabel>Care</SectionLabel>
      <Rows>
        {(insurer ?? policyNumber) && (
          <Row
            icon="shield-checkmark-outline"
            title={insurer ?? "Insurance"}
            subtitle={policyNumber ? `Policy ${policyNumber}` : "Insurer"}
          />
        )}
        {physician && <Row icon="medkit-outline" title={physician} subtitle={labels.physician} />}
        {lastPhysical && (
          <Row icon="calendar-outline" title={formatDate(lastPhysical)} subtitle={labels.lastPhysical} />
        )}
      </Rows>
    </>
  );
}

const styles = StyleSheet.create({
  vitals: { flexDirection: "row", flexWrap: "wrap" },
  vital: { flexGrow: 1 },
  laterVital: { paddingLeft: space.md, borderLeftWidth: 1, borderLeftColor: colors.hairline },
  none: { paddingHorizontal: space.xs },
});
