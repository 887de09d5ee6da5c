import { formatAge, formatDate } from "@domain/dates";
import { NONE_RECORDED } from "@domain/labels";
import type { Member } from "@domain/records";
import type { ReactNode } from "react";
import { Image, StyleSheet } from "react-native";
import { useStoredFile } from "@/state/useFileUri";
import { useNow } from "@/state/useNow";
import { radius } from "@/theme/tokens";
import { Card, List } from "@/ui/Card";
import { FactRow } from "@/ui/Row";

/** Large and uncropped, to show to someone who is helping to search. */
function Photo({ name, photoKey }: { name: string; photoKey: string }): ReactNode {
  const { value } = useStoredFile(photoKey);
  if (!value) return null;
  return (
    <Card>
      <Image
        source={{ uri: value.uri }}
        aria-label={`Photo of ${name}`}
        resizeMode="contain"
        style={styles.photo}
      />
    </Card>
  );
}

export function Description(member: Member): ReactNode {
  const { name, photoKey, dateOfBirth, heightCm, weightKg, marks } = member;
  const facts = {
    "Date of birth": dateOfBirth && formatDate(dateOfBirth),
    Age: formatAge(member, useNow()),
    Height: heightCm && `${heightCm} cm`,
    Weight: weightKg && `${weightKg} kg`,
    "Distinguishing marks": marks ?? NONE_RECORDED,
  };
  return (
    <>
      <List>
        {Object.entries(facts).map(
          ([label, value]) => value && <FactRow key={label} label={label} value={value} />,
        )}
      </List>
      {photoKey && <Photo name={name} photoKey={photoKey} />}
    </>
  );
}

const styles = StyleSheet.create({ photo: { height: 280, borderRadius: radius.well } });
