import { formatAge, formatDate } from "@domain/dates";
import type { Profile } from "@domain/family";
import { CARE_LABELS, firstName, HEALTH_HEADINGS, NONE_RECORDED, spellBloodType } from "@domain/labels";
import { formatPhone } from "@domain/phone";
import type { HealthType } from "@domain/records";
import { dotted } from "@domain/text";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useNow } from "@/state/useNow";
import { colors, radius, space, tones } from "@/theme/tokens";
import { Button, IconButton } from "@/ui/Button";
import { Title } from "@/ui/Header";
import { Page } from "@/ui/Screen";
import { SectionLabel } from "@/ui/SectionLabel";
import { Text } from "@/ui/Text";
import { useDeferredItems } from "@/ui/useDeferredItems";
import { goBack } from "../shell/navigation";
import { useDial } from "../shell/useDial";
import { MemberAvatar } from "./MemberAvatar";

const INITIAL_FACT_COUNT = 6;

interface Fact {
  text: string | null;
  detail?: string | null;
}

function Facts({ facts, color }: { facts: Fact[]; color?: string }): ReactNode {
  const renderedFacts = useDeferredItems(facts, INITIAL_FACT_COUNT);
  if (facts.length === 0) {
    return (
      <Text variant="responderDetail" color={colors.muted}>
        {NONE_RECORDED}
      </Text>
    );
  }
  return renderedFacts.map(({ text, detail }, index) => (
    <View key={index}>
      <Text variant="responderFact" color={color}>
        {text}
      </Text>
      {detail ? (
        <Text variant="responderDetail" color={color}>
          {detail}
        </Text>
      ) : null}
    </View>
  ));
}

/** Large dark text on white, health first: for a paramedic to read at arm's length. */
export function ResponderView({ member, healthItems, contacts }: Profile): ReactNode {
  const now = useNow();
  const dial = useDial();
  const health = (type: HealthType) => healthItems.filter((item) => item.type === type);
  const allergyTone = health("allergy").length > 0 ? tones.bad : tones.neutral;
  const callable = contacts.filter(({ phone }) => phone);
  const toCall = callable.find(({ alertDefault }) => alertDefault) ?? callable[0];
  const updatedAt = healthItems.reduce(
    (latest, item) => (item.updatedAt > latest ? item.updatedAt : latest),
    member.updatedAt,
  );

  const alwaysShown: Record<string, Fact[]> = {
    [HEALTH_HEADINGS.condition]: health("condition"),
    [HEALTH_HEADINGS.medication]: health("medication"),
    "Blood type": member.bloodType ? [{ text: spellBloodType(member.bloodType) }] : [],
  };
  const shownIfKnown: Record<string, Fact[]> = {
    "Date of birth": [{ text: member.dateOfBirth && formatDate(member.dateOfBirth) }],
    Insurance: [
      { text: member.insurer ?? member.policyNumber, detail: member.insurer && member.policyNumber },
    ],
    [CARE_LABELS[member.kind].physician]: [{ text: member.physician }],
    Height: [{ text: member.heightCm ? `${member.heightCm} cm` : null }],
    "Distinguishing marks": [{ text: member.marks }],
    Contacts: contacts.map(({ name, relation, phone, email }) => ({
      text: name,
      detail: dotted(relation, phone ? formatPhone(phone) : email),
    })),
  };
  const sections = [
    ...Object.entries(alwaysShown),
    ...Object.entries(shownIfKnown).filter(([, facts]) => facts[0]?.text),
  ];

  const footer = (
    <>
      {toCall && (
        <Button
          size="large"
          icon="call"
          label={`Call ${toCall.name.length > 20 ? firstName(toCall.name) : toCall.name}`}
          onPress={() => dial(toCall.phone ?? "")}
        />
      )}
      <Text variant="secondary" centered>
        Updated {formatDate(updatedAt)}
      </Text>
    </>
  );

  return (
    <Page pageTitle="Responder view" plain footer={footer}>
      <View style={styles.header}>
        <MemberAvatar member={member} size={60} />
        <View style={styles.name}>
          <Title>{member.name}</Title>
          <Text variant="responderDetail">
            {dotted(formatAge(member, now), member.weightKg ? `${member.weightKg} kg` : null)}
          </Text>
        </View>
        <IconButton icon="close" label="Close" onPress={() => goBack(`/members/${member.id}`)} />
      </View>
      <View style={[styles.allergies, { backgroundColor: allergyTone.fill }]}>
        <Text variant="kicker" headingLevel={2} color={allergyTone.text} style={styles.allergyHeading}>
          {HEALTH_HEADINGS.allergy}
        </Text>
        <Facts facts={health("allergy")} color={allergyTone.text} />
      </View>
      {sections.map(([heading, facts]) => (
        <Fragment key={heading}>
          <SectionLabel>{heading}</SectionLabel>
          <Facts facts={facts} />
        </Fragment>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: space.md },
  name: { flex: 1 },
  allergies: { gap: space.md, padding: space.lg, borderRadius: radius.card },
  allergyHeading: { fontSize: 15, lineHeight: 20 },
});
