import { firstName } from "@domain/labels";
import { router, usePathname } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useHolder } from "@/state/contexts";
import { colors, radius, shadows, sizes, space } from "@/theme/tokens";
import { Button } from "@/ui/Button";
import { cardSurface } from "@/ui/Card";
import { currentPage, type NavigationItemProps } from "@/ui/Dock";
import { Icon, type IconName } from "@/ui/Icon";
import { Mark } from "@/ui/Mark";
import { SectionLabel } from "@/ui/SectionLabel";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { useSignOut } from "../account/useSignOut";
import { MemberAvatar } from "../members/MemberAvatar";

function Item({
  label,
  current,
  onPress,
  children,
}: NavigationItemProps & { children: ReactNode }): ReactNode {
  return (
    <Touchable
      label={label}
      {...currentPage(current)}
      onPress={onPress}
      style={[styles.item, current && styles.current]}
    >
      <View style={styles.picture}>{children}</View>
      <Text variant={current ? "strong" : "medium"} numberOfLines={1} style={styles.fill}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Sidebar(): ReactNode {
  const { family, lock } = useHolder();
  const members = useStore(family.store, (state) => state.family?.members) ?? [];
  const pathname = usePathname();
  const signOut = useSignOut();
  const { top, left } = useSafeAreaInsets();

  const link = (address: string) => ({
    current: pathname === address || pathname.startsWith(`${address}/`),
    onPress: () => router.navigate(address),
  });
  const page = (label: string, address: string, icon: IconName) => (
    <Item label={label} {...link(address)}>
      <Icon name={icon} size={22} />
    </Item>
  );

  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[cardSurface, styles.sidebar, { marginTop: top + space.xl, marginLeft: left + space.xl }]}
    >
      <ScrollView contentContainerStyle={styles.group}>
        <View style={styles.brand}>
          <Mark size={36} />
          <Text variant="heading">Kinflare</Text>
        </View>
        {page("Home", "/", "home-outline")}
        {members.length > 0 && <SectionLabel>Family</SectionLabel>}
        {members.map((member) => (
          <Item key={member.id} label={firstName(member.name)} {...link(`/members/${member.id}`)}>
            <MemberAvatar member={member} size={28} />
          </Item>
        ))}
        <SectionLabel>Account</SectionLabel>
        {page("Locker", "/locker", "folder-outline")}
        {page("Passwords", "/passwords", "key-outline")}
        {page("Call Assistant", "/assistant", "headset-outline")}
        {page("Lost phone", "/lost-phone", "phone-portrait-outline")}
        {page("Settings", "/settings", "settings-outline")}
      </ScrollView>
      <View style={styles.group}>
        <Button
          look="alert"
          icon="radio-outline"
          label="Send Alert"
          onPress={() => router.navigate("/alert")}
        />
        <Item label="Lock" onPress={lock.lock}>
          <Icon name="lock-closed-outline" size={22} />
        </Item>
        <Item label="Sign out" onPress={signOut}>
          <Icon name="log-out-outline" size={22} />
        </Item>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: sizes.sidebar, marginBottom: space.xl },
  group: { padding: space.md, gap: 2 },
  brand: { flexDirection: "row", alignItems: "center", gap: space.md, padding: space.sm },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  current: { backgroundColor: colors.white, boxShadow: shadows.raised },
  picture: { width: 28, alignItems: "center" },
  fill: { flex: 1 },
});
