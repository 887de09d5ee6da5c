import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useFamily, useHolder } from "@/state/contexts";
import { Button } from "@/ui/Button";
import { List } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { PinStep } from "../lock/PinStep";
import { goBack } from "../shell/navigation";
import { DeletionNotice } from "./DeletionNotice";

export function DeleteAccount(): ReactNode {
  const { backend, family, lock } = useHolder();
  const { deleteRequestedAt } = useFamily().account;
  const [askingPin, setAskingPin] = useState(false);

  async function requestDeletion(pin: string) {
    await lock.confirm(pin);
    await backend.call("deletion.request", { body: { pin } });
    await family.refresh();
    setAskingPin(false);
  }

  if (askingPin) {
    return (
      <PinStep
        title="Enter your PIN to delete"
        text="You can still cancel for 7 days."
        submitLabel="Delete my account"
        onPin={requestDeletion}
        onBack={() => setAskingPin(false)}
      />
    );
  }

  const footer = (
    <>
      <Button
        look="quiet"
        icon="archive-outline"
        label="Export everything first"
        onPress={() => router.push("/export")}
      />
      {!deleteRequestedAt && (
        <Button look="alert" label="Delete my account" onPress={() => setAskingPin(true)} />
      )}
    </>
  );
  return (
    <Screen
      title="Delete account"
      kicker="Read this first"
      onBack={() => goBack("/settings")}
      footer={footer}
    >
      <DeletionNotice />
      <List>
        <Row
          icon="trash-outline"
          tone="bad"
          title="Everything is erased for good"
          subtitle="Every profile, contact, document and password. Nobody can bring them back."
        />
        <Row
          icon="time-outline"
          title="You have 7 days to cancel"
          subtitle="Until then Kinflare works as usual, alerts too."
        />
        <Row
          icon="card-outline"
          title="A store subscription goes on"
          subtitle="If you pay through an app store, cancel it there."
        />
      </List>
    </Screen>
  );
}
