import { formatAge, formatDate } from "@domain/dates";
import type { Member } from "@domain/records";
import { dotted } from "@domain/text";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useNow } from "@/state/useNow";
import { space } from "@/theme/tokens";
import { Button, IconButton } from "@/ui/Button";
import { Title } from "@/ui/Header";
import { Inline, useTight, useWide } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { goBack } from "../shell/navigation";
import { MemberAvatar } from "./MemberAvatar";
import { PrintSheetButton } from "./PrintSheetButton";

export function MemberHeader({ member }: { member: Member }): ReactNode {
  const wide = useWide();
  const tight = useTight();
  const { id, name, dateOfBirth } = member;
  const age = dotted(formatAge(member, useNow()), dateOfBirth && `born ${formatDate(dateOfBirth)}`);

  const identity = (
    <View style={[styles.identity, wide && styles.wideIdentity]}>
      <MemberAvatar member={member} size={wide ? 72 : 64} />
      <View style={styles.fill}>
        <Title>{name}</Title>
        {age ? <Text variant="secondary">{age}</Text> : null}
      </View>
    </View>
  );
  const responder = (
    <Button
      look="quiet"
      size="compact"
      icon={tight ? undefined : "medkit-outline"}
      label="Responder view"
      onPress={() => router.push(`/members/${id}/responder`)}
    />
  );
  const edit = (
    <IconButton
      icon="create-outline"
      label="Edit profile"
      onPress={() => router.push(`/members/${id}/edit`)}
    />
  );

  if (wide) {
    return (
      <Inline gap={space.md}>
        {identity}
        <Inline gap={space.md}>
          {responder}
          <PrintSheetButton members={[member]} look="main" />
          {edit}
        </Inline>
      </Inline>
    );
  }
  return (
    <>
      <Inline>
        <IconButton icon="chevron-back" label="Back" onPress={() => goBack()} />
        <View style={styles.end}>{responder}</View>
        {edit}
      </Inline>
      {identity}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: space.md },
  wideIdentity: { flexGrow: 1, flexBasis: 300 },
  fill: { flex: 1 },
  end: { marginLeft: "auto", maxWidth: "100%" },
});
