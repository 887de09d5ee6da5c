import type { PasswordSummary } from "@domain/records";
import { searchMatcher } from "@domain/text";
import { router } from "expo-router";
import { memo, type ReactNode, useCallback, useState } from "react";
import { useFamily, useHolder } from "@/state/contexts";
import { usePaged } from "@/state/usePaged";
import { useRemote } from "@/state/useRemote";
import { Avatar } from "@/ui/Avatar";
import { Button, IconButton } from "@/ui/Button";
import { List } from "@/ui/Card";
import { SearchField } from "@/ui/Field";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { EmptyState } from "@/ui/status";
import { HELD_CHIP, HoldNotice } from "../account/HoldNotice";
import { ShowMore } from "../shell/ShowMore";
import { Loaded } from "../shell/Loaded";

const add = () => router.push("/passwords/new");

const EntryRow = memo(function EntryRow({ id, service, held }: PasswordSummary): ReactNode {
  return (
    <Row
      leading={<Avatar name={service} />}
      title={service}
      chip={held ? HELD_CHIP : null}
      onPress={() => router.push(`/passwords/${id}`)}
    />
  );
});

export function PasswordList(): ReactNode {
  const { backend } = useHolder();
  const { passwordCount } = useFamily();
  const [query, setQuery] = useState("");
  const entries = useRemote(
    useCallback(async () => {
      const { items } = await backend.call("passwords.list");
      const { compare } = new Intl.Collator();
      return items.sort((left, right) => compare(left.service, right.service));
    }, [backend]),
  );

  const matches = searchMatcher(query);
  const found = entries.value?.filter(({ service, username, url }) => matches(service, username, url)) ?? [];
  const { shown, showMore } = usePaged(found, query);

  return (
    <Screen
      title="Passwords"
      kicker={`${entries.value?.length ?? passwordCount} saved`}
      actions={<IconButton look="main" icon="add" label="Add password" onPress={add} />}
      onNearEnd={showMore}
    >
      <HoldNotice />
      <Loaded remote={entries} offline="Passwords need a connection">
        {(all) =>
          all.length === 0 ? (
            <EmptyState
              icon="key-outline"
              title="Add your first password"
              text="The school portal, the insurer, the Wi-Fi: whatever your family might need in a hurry."
            >
              <Button icon="add" label="Add a password" onPress={add} />
            </EmptyState>
          ) : (
            <>
              <SearchField label="Search passwords" value={query} onChange={setQuery} />
              {shown.length === 0 ? (
                <EmptyState
                  icon="search-outline"
                  title="Nothing matches"
                  text="Try part of the service, username or website."
                />
              ) : (
                <List>
                  {shown.map((entry) => (
                    <EntryRow key={entry.id} {...entry} />
                  ))}
                </List>
              )}
              <ShowMore showMore={showMore} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
