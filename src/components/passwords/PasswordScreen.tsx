import type { PasswordEntry } from "@domain/records";
import { webLink } from "@domain/webLink";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useApp } from "@/state/contexts";
import { Button, IconButton } from "@/ui/Button";
import { List } from "@/ui/Card";
import { FactRow } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { EmptyState } from "@/ui/status";
import { Text } from "@/ui/Text";
import { goBack } from "../shell/navigation";
import { SECRET_FIELDS } from "./secretFields";
import { SecretRow } from "./SecretRow";

export function PasswordScreen({ entry }: { entry: PasswordEntry }): ReactNode {
  const { links } = useApp().device;
  const link = entry.url && webLink(entry.url);
  const edit = () => router.push(`/passwords/${entry.id}/edit`);
  const secrets = [...SECRET_FIELDS, { name: "notes", label: "Notes" } as const].flatMap(({ name, label }) =>
    entry[name] ? <SecretRow key={name} label={label} value={entry[name]} /> : [],
  );

  return (
    <Screen
      title={entry.service}
      pageTitle="Password"
      kicker="Password"
      onBack={() => goBack("/passwords")}
      actions={<IconButton icon="create-outline" label="Edit password" onPress={edit} />}
    >
      {secrets.length > 0 ? (
        <List>{secrets}</List>
      ) : (
        <EmptyState icon="key-outline" title="No sign-in details yet">
          <Button look="quiet" label="Add them" onPress={edit} />
        </EmptyState>
      )}
      {entry.url && (
        <List>
          <FactRow label="Website" value={entry.url}>
            {link && (
              <IconButton
                look="plain"
                icon="open-outline"
                label="Open the website"
                onPress={() => links.open(link)}
              />
            )}
          </FactRow>
        </List>
      )}
      <Text variant="secondary" centered>
        A copied value is cleared after 60 seconds. If you are in another app by then, it is cleared when you
        come back.
      </Text>
    </Screen>
  );
}
