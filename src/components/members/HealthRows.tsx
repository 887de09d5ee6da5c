import { HEALTH_HEADINGS } from "@domain/labels";
import type { HealthType } from "@domain/records";
import { type ReactNode, useState } from "react";
import { newId } from "@/services/ids";
import { useApp } from "@/state/contexts";
import type { HealthRow, MemberValues } from "@/state/forms/memberForm";
import type { Form } from "@/state/forms/useForm";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Field } from "@/ui/Field";
import { SectionLabel } from "@/ui/SectionLabel";
import { useDeferredItems } from "@/ui/useDeferredItems";

/** The rows are below the first screen of the form. */
const INITIAL_ROW_COUNT = 2;

const FIELD_LABELS: Record<HealthType, { text: string; detail: string }> = {
  allergy: { text: "Allergic to", detail: "Reaction and what to do" },
  condition: { text: "Condition", detail: "What a responder should know" },
  medication: { text: "Medication", detail: "Dose and when it is taken" },
};

/** The editor's rows for one type of health fact. */
export function HealthRows({ type, form }: { type: HealthType; form: Form<MemberValues> }): ReactNode {
  const { crypto } = useApp().device;
  const [addedId, setAddedId] = useState<string>();
  const { health } = form.values;
  const rowsOfType = health.filter((row) => row.type === type);
  const renderedRows = useDeferredItems(rowsOfType, INITIAL_ROW_COUNT);

  function add() {
    const id = newId(crypto);
    setAddedId(id);
    form.set({ health: [...health, { id, type, text: "", detail: "", updatedAt: "" }] });
  }

  const field = (row: HealthRow, name: "text" | "detail") => ({
    label: FIELD_LABELS[type][name],
    value: row[name],
    onChange: (value: string) =>
      form.set({ health: health.map((other) => (other === row ? { ...row, [name]: value } : other)) }),
    ...form.fault(`health.${row.id}.${name}`),
  });

  return (
    <>
      <SectionLabel>{HEALTH_HEADINGS[type]}</SectionLabel>
      {renderedRows.map((row) => (
        <Card key={row.id}>
          <Field autoFocus={row.id === addedId} {...field(row, "text")} />
          <Field {...field(row, "detail")} />
          <Button
            look="plain"
            size="compact"
            icon="trash-outline"
            label="Remove"
            spokenLabel={`Remove ${row.text || type}`}
            onPress={() => form.set({ health: health.filter((other) => other !== row) })}
          />
        </Card>
      ))}
      <Button look="quiet" size="compact" icon="add" label={`Add ${type}`} onPress={add} />
    </>
  );
}
