import { ApiError, type FieldErrors } from "@domain/errors";
import { useState } from "react";
import { useStore } from "zustand";
import type { FileData, Picked } from "@/services/device";
import { useHolder } from "../contexts";
import type { Draft } from "../drafts";
import { errorText } from "../errorText";

interface Fault {
  error?: string;
  attention?: object;
}

export interface Form<Values> {
  values: Values;
  busy: boolean;
  /** What went wrong that is no field's fault. */
  error: string | null;
  hasFieldErrors: boolean;
  set(change: Partial<Values>): void;
  /** The props of the input for one value. */
  field<Name extends keyof Values & string>(
    name: Name,
  ): Fault & { value: Values[Name]; onChange(value: Values[Name]): void };
  /** The same, for an input that sets its value by itself. `path` is as in "health.2.text". */
  fault(path: string): Fault;
  /** A handler that runs `work`, and shows what it throws at the fields concerned. */
  submit(work: (values: Values) => Promise<unknown>): () => void;
}

interface Failure {
  fields: FieldErrors;
  message: string | null;
  firstField?: { path: string };
}

const NO_FAILURE: Failure = { fields: {}, message: null };
const fieldOf = (path: string) => path.split(".")[0] ?? path;

function describeFailure(error: unknown, names: string[]): Failure {
  const fields = (error instanceof ApiError && error.fields) || {};
  const [path] = names.flatMap((name) => Object.keys(fields).filter((other) => fieldOf(other) === name));
  if (path) return { fields, message: null, firstField: { path } };
  return { fields, message: Object.values(fields)[0] ?? errorText(error) };
}

function useControls<Values extends object>(
  values: Values,
  apply: (change: Partial<Values>) => void,
): Form<Values> {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState(NO_FAILURE);

  function set(change: Partial<Values>) {
    apply(change);
    const standing = Object.entries(failure.fields).filter(([path]) => !(fieldOf(path) in change));
    if (failure !== NO_FAILURE) setFailure({ fields: Object.fromEntries(standing), message: null });
  }

  const fault = (path: string) => ({
    error: failure.fields[path],
    attention: failure.firstField?.path === path ? failure.firstField : undefined,
  });

  return {
    ...{ values, busy, set, fault },
    error: failure.message,
    hasFieldErrors: Object.keys(failure.fields).length > 0,
    field: (name) => ({
      ...fault(name),
      value: values[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
    }),
    submit: (work) => async () => {
      if (busy) return;
      setBusy(true);
      setFailure(NO_FAILURE);
      try {
        await work(values);
      } catch (error) {
        setFailure(describeFailure(error, Object.keys(values)));
      }
      setBusy(false);
    },
  };
}

/** A form outside the lock. List its values in the order of its fields. */
export function useForm<Values extends object>(initial: Values): Form<Values> {
  const [values, setValues] = useState(initial);
  return useControls(values, (change) => setValues((before) => ({ ...before, ...change })));
}

export interface DraftForm<Values> extends Form<Values>, Draft<Values> {
  /** As of this moment, not of the last render. */
  hasChanges(): boolean;
  discard(): void;
  attach(field: keyof Values & string, pick: () => Promise<Picked<FileData>>): Promise<Picked<FileData>>;
}

/** A form whose contents survive the lock. `address` is the route that shows it. */
export function useDraftForm<Values extends object>(address: string, start: () => Values): DraftForm<Values> {
  const { drafts } = useHolder();
  const [untouched] = useState((): Draft<Values> => {
    const initial = start();
    return { initial, values: initial, files: {} };
  });
  const latest = () => (drafts.store.getState()[address] as Draft<Values> | undefined) ?? untouched;
  const draft = useStore(drafts.store, latest);
  const controls = useControls(draft.values, (change) =>
    drafts.keep(address, { ...latest(), values: { ...latest().values, ...change } }),
  );

  return {
    ...draft,
    ...controls,
    hasChanges: () => latest() !== untouched,
    discard: () => drafts.discard(address),
    attach: (field, pick) => drafts.attach(address, latest(), field, pick),
  };
}
