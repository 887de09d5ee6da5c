import { callFields } from "@domain/assistant";
import { parseInput } from "@domain/errors";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Backend } from "@/services/api/backend";
import { useForm } from "@/state/forms/useForm";
import { colors, space } from "@/theme/tokens";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Field } from "@/ui/Field";
import { ErrorText } from "@/ui/FieldFrame";
import { Header } from "@/ui/Header";
import { Text } from "@/ui/Text";

export function ConfirmCaller({
  backend,
  onOpened,
}: {
  backend: Backend;
  onOpened(): Promise<void>;
}): ReactNode {
  const form = useForm({ assistantId: "", code: "" });
  const open = form.submit((values) =>
    backend.call("console.openCall", { body: parseInput(callFields, values) }).then(onOpened),
  );
  return (
    <Card style={styles.card}>
      <Header title="Confirm the caller" kicker="No locker is open" />
      <Text color={colors.muted}>
        Ask them to open Call Assistant and read out both lines. Access lasts 30 minutes, and they see
        everything you do.
      </Text>
      <Field
        label="Assistant ID"
        keyboard="verbatim"
        autoFocus
        onSubmit={open}
        {...form.field("assistantId")}
      />
      <Field
        label="One-time code"
        keyboard="code"
        autoComplete="off"
        onSubmit={open}
        {...form.field("code")}
      />
      <ErrorText>{form.error}</ErrorText>
      <Button icon="lock-open-outline" label="Open locker" busy={form.busy} onPress={open} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: "100%",
    maxWidth: 480,
    alignSelf: "center",
    marginTop: space.xxl,
    padding: space.xl + space.xs,
  },
});
