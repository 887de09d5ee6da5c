/** For a call whose only use to the app is whether it worked. */
export async function succeeds(attempt: () => Promise<unknown>): Promise<boolean> {
  try {
    await attempt();
    return true;
  } catch {
    return false;
  }
}

/** Expo's modules name each of their failures in `code`. */
export function isNativeFailure(error: unknown, code: string): boolean {
  return (error as { code?: unknown } | null)?.code === code;
}
