import { ApiError, type FieldErrors } from "@domain/errors";

/** Runs every reader, so that a form shows all of its faults at once and not one per try. */
export function readAll<Results extends unknown[]>(
  ...readers: { [Index in keyof Results]: () => Results[Index] }
): Results {
  let fields: FieldErrors = {};
  const results = readers.map((read) => {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof ApiError && error.fields)) throw error;
      fields = { ...error.fields, ...fields };
    }
  });
  if (Object.keys(fields).length > 0) throw new ApiError("INVALID_REQUEST", { fields });
  return results as Results;
}
