import { formatAge } from "@domain/dates";
import type { Profile } from "@domain/family";
import { firstName } from "@domain/labels";
import { placesLeft } from "@domain/recordRules";
import type { HealthType, Member } from "@domain/records";
import { countOf } from "@domain/text";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "@/theme/tokens";
import { cardSurface } from "@/ui/Card";
import { Chip, type ChipProps } from "@/ui/Chip";
import { Icon, type IconName, IconWell } from "@/ui/Icon";
import { Inline } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { MemberAvatar } from "../members/MemberAvatar";

/** The one fact that a responder would want first. */
function keyFact({ member, healthItems, documents }: Profile): ChipProps {
  const count = (type: HealthType) => healthItems.filter((item) => item.type === type).length;
  if (count("allergy")) return { text: countOf(count("allergy"), "allergy", "allergies"), tone: "bad" };
  if (count("condition")) return { text: countOf(count("condition"), "condition") };
  if (count("medication")) return { text: countOf(count("medication"), "medication") };
  return { text: member.bloodType ? `Blood ${member.bloodType}` : countOf(documents.length, "document") };
}

export function MemberTile({ profile, now }: { profile: Profile; now: number }): ReactNode {
  const { member } = profile;
  const age = formatAge(member, now);
  const fact = keyFact(profile);
  return (
    <Touchable
      label={[member.name, age, fact.text].filter(Boolean).join(", ")}
      onPress={() => router.push(`/members/${member.id}`)}
      style={[cardSurface, styles.tile]}
    >
      <Inline gap={10}>
        <MemberAvatar member={member} size={44} />
        <View style={styles.name}>
          <Text variant="strong" numberOfLines={1}>
            {firstName(member.name)}
          </Text>
          {age && <Text variant="secondary">{age}</Text>}
        </View>
      </Inline>
      <Inline>
        <Chip {...fact} />
      </Inline>
    </Touchable>
  );
}

export function AddMemberTile({ members }: { members: Member[] }): ReactNode {
  const places = placesLeft(members, "person") + placesLeft(members, "pet");
  const room = placesLeft(members, "person") === 0 ? "Room for a pet" : `${countOf(places, "place")} left`;
  return (
    <Touchable
      label={`Add member, ${room}`}
      onPress={() => router.push("/members/new")}
      style={[styles.tile, styles.add]}
    >
      <Icon name="add" size={26} />
      <Text variant="strong" centered>
        Add member
      </Text>
      <Text variant="secondary" centered>
        {room}
      </Text>
    </Touchable>
  );
}

export function HelpTile({
  icon,
  title,
  text,
  address,
}: {
  icon: IconName;
  title: string;
  text: string;
  address: string;
}): ReactNode {
  return (
    <Touchable
      label={`${title}, ${text}`}
      onPress={() => router.navigate(address)}
      style={[cardSurface, styles.tile]}
    >
      <IconWell name={icon} />
      <View>
        <Text variant="strong">{title}</Text>
        <Text variant="secondary">{text}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: space.sm, minHeight: 100, padding: 13, borderRadius: radius.card },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 70 },
  add: {
    alignItems: "center",
    justifyContent: "center",
    gap: 0,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.fieldBorder,
  },
});
