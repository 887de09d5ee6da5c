import type { Account, SignedInDevice } from "@domain/account";
import type { Alert } from "@domain/alert";
import type { AssistantAction } from "@domain/assistant";
import type { Membership } from "@domain/membership";
import type { PinTries } from "@domain/pin";
import type { RecordKind, RecordOf } from "@domain/records";
import type { ParsedInput, RouteName } from "@domain/routes";
import type { FileData } from "@/services/device";

export interface StoredRecord {
  kind: RecordKind;
  record: RecordOf<RecordKind>;
  firstSavedAt: number;
}

export interface Holder {
  account: Account;
  membership: Membership;
  pin: { current: string | null; version: number; beforeReset: string | null; resetAt: number | null };
  tries: Partial<Record<"email" | "backup" | "undo", PinTries>>;
  records: Map<string, StoredRecord>;
  deletedAt: Map<string, string>;
  files: Map<string, FileData & { ownerId?: string }>;
  alerts: Map<string, Omit<Alert, "status"> & { sessionId: string; text: string }>;
  assistantActions: AssistantAction[];
  assistantCodeExpiresAt: number;
}

export interface Session extends Omit<SignedInDevice, "current"> {
  holder: Holder;
  token: string;
  viaBackup: boolean;
  unlockedUntil: number;
  pinExhausted: boolean;
}

export interface Challenge {
  code: string;
  email: string;
  to: string | null | undefined;
  expiresAt: number;
  signUp?: Pick<Account, "name" | "country" | "phone">;
}

export interface State {
  /** By email address. */
  holders: Map<string, Holder>;
  sessions: Session[];
  challenges: Map<string, Challenge>;
  /** Every code and alert that has been sent, oldest first. */
  codes: { to: string; code: string }[];
  messages: { to: string; text: string; alertId: string; at: number }[];
}

export interface Call {
  state: State;
  now: number;
  session: Session;
  holder: Holder;
}

export type Handlers = { [Name in RouteName]?: (call: Call & ParsedInput<Name>) => unknown };

export const isUnlocked = ({ session, now }: Call) => now < session.unlockedUntil;
