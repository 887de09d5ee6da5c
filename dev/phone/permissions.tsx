import type { Permission } from "@/services/device";
import { PERMISSION_NAMES, type PermissionName } from "../preview/contract";
import { readSwitches, setSwitches } from "../preview/switches";
import { showSystemScreen } from "./systemScreen";

/** Prompts only while the switch says "Ask", and moves the switch to the answer. */
export async function requestPermission(name: PermissionName): Promise<Permission> {
  if (readSwitches()[name] === "undetermined") {
    const answer = await showSystemScreen(
      `Allow Kinflare to use your ${name}?`,
      <>
        <button className="main" value="granted">
          Allow
        </button>
        <button value="denied">Don’t allow</button>
      </>,
    );
    if (answer) setSwitches({ [name]: answer });
  }
  return readSwitches()[name];
}

export async function openAppSettings(): Promise<void> {
  const missing = PERMISSION_NAMES.filter((name) => readSwitches()[name] !== "granted");
  const allowed = await showSystemScreen(
    "Phone settings",
    <>
      {missing.map((name) => (
        <button key={name} className="main" value={name}>
          Allow {name}
        </button>
      ))}
      <button>Back to Kinflare</button>
    </>,
  );
  if (allowed) setSwitches({ [allowed]: "granted" });
}
