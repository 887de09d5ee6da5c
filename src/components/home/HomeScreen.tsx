import { formatWeekday } from "@domain/dates";
import { profileOf } from "@domain/family";
import { countDefaultRecipients } from "@domain/recipients";
import { kindsWithRoom } from "@domain/recordRules";
import { countOf } from "@domain/text";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useApp, useFamily, useHolder } from "@/state/contexts";
import { useNow } from "@/state/useNow";
import { AlertPanel } from "@/ui/AlertPanel";
import { Button, IconButton } from "@/ui/Button";
import { List } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Grid, useTileColumns, useWide } from "@/ui/layout";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { SectionLabel } from "@/ui/SectionLabel";
import { EmptyState } from "@/ui/status";
import { DeletionNotice } from "../account/DeletionNotice";
import { HoldNotice } from "../account/HoldNotice";
import { NobodyToAlert } from "../alert/NobodyToAlert";
import { UnsentAlerts } from "../alert/UnsentAlerts";
import { DocumentTiles } from "../locker/DocumentList";
import { useMembershipWording } from "../membership/useMembershipWording";
import { SyncNotices } from "./SyncNotices";
import { AddMemberTile, HelpTile, MemberTile } from "./tiles";

export function HomeScreen(): ReactNode {
  const { tab } = useApp().device;
  const { lock } = useHolder();
  const family = useFamily();
  const now = useNow();
  const wide = useWide();
  const columns = useTileColumns();
  const membership = useMembershipWording();
  const { members, contacts, documents, passwordCount } = family;
  const recipients = countDefaultRecipients(contacts);
  // At a hospital desk these are what the parent came for.
  const insuranceCards = wide
    ? documents.filter(({ category }) => category === "insurance").slice(0, columns)
    : [];

  return (
    <Screen
      title="Your family"
      kicker={formatWeekday(now)}
      width={wide ? "page" : "form"}
      actions={!wide && <IconButton icon="lock-closed-outline" label="Lock" onPress={lock.lock} />}
    >
      <AlertPanel
        title="Send Alert"
        text={
          recipients > 0
            ? `Your location to ${countOf(recipients, "contact")}`
            : "Your location, by text and email"
        }
        onPress={() => router.push("/alert")}
      />
      <UnsentAlerts onOpen={(id) => router.push(`/alerts/${id}`)} />
      <DeletionNotice />
      <HoldNotice />
      <SyncNotices />
      {recipients === 0 && members.length > 0 && <NobodyToAlert />}

      <SectionLabel>Profiles</SectionLabel>
      {members.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title="Add your first family member"
          text="Then add their emergency contacts: without one, nobody would get your alert."
        >
          <Button icon="add" label="Add member" onPress={() => router.push("/members/new")} />
        </EmptyState>
      ) : (
        <Grid columns={columns}>
          {members.map((member) => (
            <MemberTile key={member.id} profile={profileOf(family, member)} now={now} />
          ))}
          {kindsWithRoom(members).length > 0 && <AddMemberTile members={members} />}
        </Grid>
      )}

      {insuranceCards.length > 0 && <SectionLabel>Insurance cards</SectionLabel>}
      {insuranceCards.length > 0 && <DocumentTiles shown={insuranceCards} withOwner columns={columns} />}

      <SectionLabel>Help at hand</SectionLabel>
      <Grid columns={columns}>
        <HelpTile icon="headset-outline" title="Call Assistant" text="Day and night" address="/assistant" />
        <HelpTile icon="key-outline" title="Passwords" text={`${passwordCount} saved`} address="/passwords" />
        {tab && (
          <HelpTile
            icon="folder-outline"
            title="Locker"
            text={countOf(documents.length, "document")}
            address="/locker"
          />
        )}
        {tab && (
          <HelpTile
            icon="phone-portrait-outline"
            title="Lost your phone?"
            text="Sign it out from here"
            address="/lost-phone"
          />
        )}
      </Grid>
      <List>
        <Row
          leading={<Icon name="time-outline" size={22} />}
          title={membership.title}
          chip={membership.chip}
          onPress={() => router.push("/membership")}
        />
        <Row
          leading={<Icon name="radio-outline" size={22} />}
          title="Recent alerts and practice"
          onPress={() => router.push("/alerts")}
        />
      </List>
    </Screen>
  );
}
