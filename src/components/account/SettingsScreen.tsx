import { MINUTE_MS, SECOND_MS } from "@domain/clock";
import { countOf } from "@domain/text";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useApp, useFamily, useHolder } from "@/state/contexts";
import { useAction } from "@/state/useAction";
import { List } from "@/ui/Card";
import { Split, useWide } from "@/ui/layout";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { SectionLabel } from "@/ui/SectionLabel";
import { useMembershipWording } from "../membership/useMembershipWording";
import { DeletionNotice } from "./DeletionNotice";
import { useDevices } from "./Devices";
import { useSignOut } from "./useSignOut";

const formatDelay = (ms: number) =>
  ms < MINUTE_MS ? countOf(ms / SECOND_MS, "second") : countOf(ms / MINUTE_MS, "minute");
const open = (address: string) => () => router.push(address);

function LockAfterRow(): ReactNode {
  const { device, dialogs } = useApp();
  const { autoLock } = useHolder();
  const afterMs = useStore(autoLock.store, (state) => state.afterMs);

  const choose = useAction(async () => {
    const chosenMs = await dialogs.choose({
      title: "Lock after",
      text: device.phone
        ? "How long Kinflare may be in the background before it asks for your PIN."
        : "How long this tab may sit untouched. The choice lasts until you reload it.",
      options: autoLock.choicesMs.map((value) => ({
        value,
        label: formatDelay(value),
        look: value === afterMs ? "main" : "quiet",
      })),
    });
    if (chosenMs) await autoLock.choose(chosenMs);
  });

  return (
    <Row icon="timer-outline" title="Lock after" value={formatDelay(afterMs)} onPress={choose.onPress} />
  );
}

export function SettingsScreen(): ReactNode {
  const { phone } = useApp().device;
  const { email, name, backupAddress } = useFamily().account;
  const deviceCount = useDevices().value?.items.length;
  const membership = useMembershipWording();
  const signOut = useSignOut();
  const openWebAccount = useAction(async () => phone?.openWebAccount());

  const safety = (
    <>
      <SectionLabel>Privacy</SectionLabel>
      <List>
        <Row icon="keypad-outline" title="Change PIN" onPress={open("/settings/pin")} />
        <LockAfterRow />
      </List>
      <SectionLabel>{`If you lose ${phone ? "this" : "your"} phone`}</SectionLabel>
      <List>
        {phone ? (
          <Row icon="laptop-outline" title="Open web account" onPress={openWebAccount.onPress} />
        ) : (
          <Row icon="help-buoy-outline" title="What to do now" onPress={open("/lost-phone")} />
        )}
        <Row
          icon="mail-outline"
          title="Backup address"
          chip={backupAddress ? { text: "Set", tone: "good" } : { text: "Not set", tone: "warning" }}
          onPress={open("/settings/backup")}
        />
        <Row
          icon="phone-portrait-outline"
          title="Devices"
          value={deviceCount?.toString()}
          onPress={open("/settings/devices")}
        />
        <Row icon="archive-outline" title="Export" onPress={open("/export")} />
      </List>
    </>
  );
  const account = (
    <>
      <SectionLabel>Account</SectionLabel>
      <List>
        <Row icon="person-outline" title="Your details" value={name} onPress={open("/settings/details")} />
        <Row icon="card-outline" title="Membership" chip={membership.chip} onPress={open("/membership")} />
        <Row icon="log-out-outline" title="Sign out" onPress={signOut} />
        <Row icon="trash-outline" title="Delete account" destructive onPress={open("/settings/delete")} />
      </List>
    </>
  );

  return (
    <Screen title="Settings" kicker={email} width={useWide() ? "page" : "form"}>
      <DeletionNotice />
      <Split left={safety} right={account} />
    </Screen>
  );
}
