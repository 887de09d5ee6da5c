import type { Context } from "../context";
import { lockSession } from "../queries/sessions";
import { changePin, presentPin, resetPin, setFirstPin, undoReset } from "../services/pin";
import type { Handlers } from "./handler";

export function pinHandlers(context: Context): Handlers<"pin."> {
  return {
    "pin.set": ({ caller, body: { pin, currentPin } }) =>
      currentPin ? changePin(context, caller, pin, currentPin) : setFirstPin(context, caller, pin),
    "pin.unlock": ({ caller, body }) => presentPin(context, caller, body),
    "pin.reset": ({ caller, body }) => resetPin(context, caller, body.pin),
    "pin.undoReset": ({ caller, body }) => undoReset(context, caller, body.pin),
    "pin.lock": ({ caller }) => lockSession(context.pool, caller.session.id),
  };
}
