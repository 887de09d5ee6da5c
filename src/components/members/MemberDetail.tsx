import type { Profile } from "@domain/family";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { usePaged } from "@/state/usePaged";
import { Button } from "@/ui/Button";
import { Segmented } from "@/ui/choices";
import { Split, useWide } from "@/ui/layout";
import { Page } from "@/ui/Screen";
import { SectionLabel } from "@/ui/SectionLabel";
import { ContactList } from "../contacts/ContactList";
import { byCategory, DocumentGroups, DocumentTiles, NoDocuments } from "../locker/DocumentList";
import { Description } from "./Description";
import { CareFacts, HealthFacts } from "./HealthFacts";
import { MemberHeader } from "./MemberHeader";
import { PrintSheetButton } from "./PrintSheetButton";

const TABS = [
  { value: "profile", label: "Profile" },
  { value: "health", label: "Health" },
  { value: "contacts", label: "Contacts" },
  { value: "locker", label: "Locker" },
] as const;

/** Four tabs on a phone; all of it at once, in two columns, in a wide window. */
export function MemberDetail({ profile }: { profile: Profile }): ReactNode {
  const wide = useWide();
  const asked = useLocalSearchParams().tab;
  const tab = TABS.find(({ value }) => value === asked)?.value ?? "health";
  const { member, contacts } = profile;
  const documents = usePaged(byCategory(profile.documents));
  const hasDocuments = profile.documents.length > 0;

  const look = wide ? ({ look: "quiet", size: "compact" } as const) : {};
  const addContact = (
    <Button
      {...look}
      icon="person-add-outline"
      label="Add contact"
      onPress={() => router.push(`/members/${member.id}/contacts/new`)}
    />
  );
  const addDocument = (
    <Button
      {...look}
      icon={wide ? "add" : "camera-outline"}
      label="Add document"
      onPress={() => router.push(`/members/${member.id}/documents/new`)}
    />
  );

  if (wide) {
    const health = (
      <>
        <SectionLabel>Health</SectionLabel>
        <HealthFacts {...profile} />
        <SectionLabel>Contacts</SectionLabel>
        <ContactList contacts={contacts} />
        {addContact}
        <CareFacts {...member} />
      </>
    );
    const locker = (
      <>
        <SectionLabel>Locker</SectionLabel>
        {hasDocuments ? <DocumentTiles {...documents} columns={2} /> : <NoDocuments />}
        {addDocument}
        <SectionLabel>Profile</SectionLabel>
        <Description {...member} />
      </>
    );
    return (
      <Page pageTitle="Profile" width="page">
        <MemberHeader member={member} />
        <Split left={health} right={locker} leftShare={0.45} />
      </Page>
    );
  }

  const footer = tab === "contacts" ? addContact : tab === "locker" && addDocument;
  return (
    <Page pageTitle="Profile" footer={footer} onNearEnd={tab === "locker" ? documents.showMore : undefined}>
      <MemberHeader member={member} />
      <Segmented
        tabs
        label="Sections"
        options={TABS}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
      {tab === "profile" && <Description {...member} />}
      {tab === "health" && <HealthFacts {...profile} />}
      {tab === "health" && <CareFacts {...member} />}
      {tab === "contacts" && <ContactList contacts={contacts} />}
      {tab === "locker" && (hasDocuments ? <DocumentGroups {...documents} /> : <NoDocuments />)}
      {!footer && <PrintSheetButton members={[member]} />}
    </Page>
  );
}
