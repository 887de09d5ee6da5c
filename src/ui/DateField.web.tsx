import type { ReactNode, SyntheticEvent } from "react";
import { faultyLook, FieldFrame, inputLook, type InputProps, useAttention } from "./FieldFrame";

// A browser reports a half-typed date as empty. This value fails validation, so it is not dropped unseen.
const INCOMPLETE = "incomplete";

export function DateField({ label, error, hint, value, onChange, attention }: InputProps): ReactNode {
  const input = useAttention<HTMLInputElement>(attention);

  function report({ currentTarget }: SyntheticEvent<HTMLInputElement>) {
    const typed = currentTarget.validity.badInput ? INCOMPLETE : currentTarget.value;
    if (typed !== value) onChange(typed);
  }

  return (
    <FieldFrame {...{ label, error, hint }}>
      <input
        ref={input}
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoComplete="off"
        max="9999-12-31"
        value={value === INCOMPLETE ? "" : value}
        onChange={report}
        onBlur={report}
        style={{
          ...inputLook,
          ...(error ? faultyLook : {}),
          borderStyle: "solid",
          boxSizing: "border-box",
          width: "100%",
        }}
      />
    </FieldFrame>
  );
}
