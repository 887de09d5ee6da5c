import { alertFields, type Channel, MAX_RECIPIENTS } from "@domain/alert";
import { messageRoom, PRESET_MESSAGES } from "@domain/alertText";
import { ApiError, parseInput } from "@domain/errors";
import { flaggedPeople, groupPeople, type Person, reachableOn } from "@domain/recipients";
import { countOf, dotted } from "@domain/text";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";
import { useStore } from "zustand";
import { describeFix } from "@/services/alerts/location";
import { useApp, useFamily, useHolder } from "@/state/contexts";
import { useDraftForm } from "@/state/forms/useForm";
import { Button, IconButton } from "@/ui/Button";
import { List } from "@/ui/Card";
import { Segmented } from "@/ui/choices";
import { Field } from "@/ui/Field";
import { ErrorText } from "@/ui/FieldFrame";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Notice } from "@/ui/status";
import { Text } from "@/ui/Text";
import { goBack } from "../shell/navigation";
import { useOnLeave } from "../shell/useOnLeave";
import { LocationCard } from "./LocationCard";
import { NobodyToAlert } from "./NobodyToAlert";

const WAYS = { Text: ["sms"], Email: ["email"], Both: ["sms", "email"] } satisfies Record<string, Channel[]>;
const WAY_OPTIONS = (["Text", "Email", "Both"] as const).map((way) => ({ value: way, label: way }));

interface Values {
  /** The parent's ticks, by each person's first contact entry. The rest follow their alert flags. */
  ticks: Record<string, boolean>;
  message: string;
  way: keyof typeof WAYS;
}

function describeWays(person: Person, way: Values["way"]): string {
  const ways = reachableOn(person, WAYS[way]).map((channel) => (channel === "sms" ? "text" : "email"));
  return dotted(
    person[0].relation,
    ways.join(" and ") || (way === "Text" ? "no phone number" : "no email address"),
  );
}

export function SendAlert({ kind }: { kind: "help" | "practice" }): ReactNode {
  const { clock } = useApp();
  const { alerts, location } = useHolder();
  const { account, contacts } = useFamily();
  const { fix, permission } = useStore(location.store);
  const isPractice = kind === "practice";
  const form = useDraftForm<Values>(isPractice ? "/alerts/practice" : "/alert", () => ({
    ticks: {},
    message: PRESET_MESSAGES[kind],
    way: "Both",
  }));
  const { ticks, message, way } = form.values;

  const channels = WAYS[way];
  const people = groupPeople(contacts);
  const flaggedIds = flaggedPeople(contacts, channels).map(([{ id }]) => id);
  const isReachable = (person: Person) => reachableOn(person, channels).length > 0;
  const ticked = people.filter(
    (person) => isReachable(person) && (ticks[person[0].id] ?? flaggedIds.includes(person[0].id)),
  );
  const chosen = ticked.slice(0, MAX_RECIPIENTS);
  const room = messageRoom(account, { kind, message, ...describeFix(fix, clock.now()) }) - message.length;

  // The next emergency must start from the usual contacts and message.
  useOnLeave(form.discard);

  const send = form.submit(async () => {
    if (chosen.length === 0) throw new ApiError("NO_RECIPIENTS", { message: "Choose at least one contact." });
    const typed = parseInput(z.object({ message: alertFields.shape.message }), { message });
    const id = alerts.raise({
      ...typed,
      kind,
      channels,
      contactIds: chosen.flat().map((contact) => contact.id),
    });
    router.replace(`/alerts/${id}`);
  });

  const label = `Send ${isPractice ? "practice " : ""}to ${countOf(chosen.length, "contact")}`;
  const footer = (
    <>
      <ErrorText>{form.error}</ErrorText>
      {people.length > 0 && (
        <Button
          look={isPractice ? "main" : "alert"}
          size={isPractice ? "usual" : "large"}
          icon="radio-outline"
          label={label}
          onPress={send}
        />
      )}
      <Text variant="secondary" centered>
        {permission === "denied" ? "It goes without a map link, and does" : "This does"} not call the
        emergency services.
      </Text>
    </>
  );

  return (
    <Screen
      title={isPractice ? "Practice alert" : "Send Alert"}
      kicker={isPractice ? "Not an emergency" : "Emergency"}
      closes
      onBack={() => goBack()}
      actions={
        !isPractice && (
          <IconButton
            icon="time-outline"
            label="Recent alerts and practice"
            onPress={() => router.push("/alerts")}
          />
        )
      }
      footer={footer}
    >
      {isPractice && (
        <Notice
          icon="school-outline"
          tone="neutral"
          title="This really reaches your contacts"
          text="It begins “PRACTICE, not an emergency”, so nobody is alarmed."
        />
      )}
      <LocationCard />
      {people.length === 0 ? (
        <NobodyToAlert offersComposer={!isPractice} />
      ) : (
        <>
          <List role="group" aria-label="Contacts to alert">
            {people.map((person) => (
              <Row
                key={person[0].id}
                title={person[0].name}
                subtitle={describeWays(person, way)}
                checked={chosen.includes(person)}
                disabled={!isReachable(person)}
                onPress={() => form.set({ ticks: { ...ticks, [person[0].id]: !chosen.includes(person) } })}
              />
            ))}
          </List>
          {ticked.length > MAX_RECIPIENTS && (
            <Notice
              icon="people-outline"
              title={`An alert goes to at most ${MAX_RECIPIENTS} people`}
              text={`The first ${MAX_RECIPIENTS} are chosen. Untick one to make room for the next.`}
            />
          )}
          <Field
            label="Message"
            aside={room < 0 ? "The text will be shortened" : `${countOf(room, "character")} left`}
            {...form.field("message")}
          />
          <Segmented label="Send by" options={WAY_OPTIONS} {...form.field("way")} />
        </>
      )}
    </Screen>
  );
}
