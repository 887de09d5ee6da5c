import { alertText } from "@domain/alertText";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { describeFix } from "@/services/alerts/location";
import { useApp, useFamily, useHolder } from "@/state/contexts";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/status";
import { useAddForMember } from "../members/useAddForMember";
import { ComposerButton } from "./ComposerButton";

export function NobodyToAlert({ offersComposer }: { offersComposer?: boolean }): ReactNode {
  const { clock } = useApp();
  const { account, members, contacts } = useFamily();
  const fix = useStore(useHolder().location.store, (state) => state.fix);
  const addContact = useAddForMember("contacts");
  const [unflagged] = contacts;
  const advice =
    members.length === 0
      ? "Add a family member, then an emergency contact for them."
      : "Add an emergency contact now, so that an alert has somewhere to go.";

  return (
    <Notice
      icon="people-outline"
      title="Nobody would get your alert"
      text={unflagged ? "None of your contacts is set to get alerts." : advice}
    >
      {offersComposer && (
        <ComposerButton
          numbers={[]}
          text={alertText(account, { message: "", ...describeFix(fix, clock.now()) })}
        />
      )}
      {unflagged ? (
        <Button
          look="quiet"
          size="compact"
          label="See contacts"
          onPress={() => router.push(`/members/${unflagged.memberId}?tab=contacts`)}
        />
      ) : (
        <Button
          look="quiet"
          size="compact"
          label={members.length === 0 ? "Add a member" : "Add a contact"}
          onPress={addContact}
        />
      )}
    </Notice>
  );
}
