import { DAY_MS, HOUR_MS, MINUTE_MS } from "./clock";

export const MEMBER_LIMITS = { person: 4, pet: 1 } as const;
export const MAX_CONTACTS_PER_MEMBER = 50;
export const MAX_HEALTH_ITEMS_PER_MEMBER = 200;
export const MAX_DOCUMENTS = 1000;
export const MAX_PASSWORDS = 2000;

export const MAX_FREE_TEXT_CHARS = 5000;
export const MAX_JSON_BODY_BYTES = 64 * 1024;

export const MAX_FILE_BYTES = 15_000_000;
export const MAX_ACCOUNT_FILE_BYTES = 1024 ** 3;
export const MAX_PICTURE_WIDTH_PX = 2000;
/** Long enough for a phone that uploaded a file, then lost its signal, to send the record too. */
export const UNUSED_FILE_LIFE_MS = 7 * DAY_MS;

export const SIGN_IN_CODE_DIGITS = 8;
/** For sign-in, backup address and assistant codes alike. */
export const CODE_LIFE_MS = 10 * MINUTE_MS;
export const MAX_CODE_TRIES = 5;
export const MAX_CODES_PER_ADDRESS_PER_HOUR = 30;
/** Lower than the address's own limit, so that one stranger cannot use it all up. */
export const MAX_CODES_PER_ADDRESS_AND_IP_PER_HOUR = 10;
/** For all addresses together. High, since a carrier puts many phones behind one IP address. */
export const MAX_CODES_PER_IP_PER_HOUR = 1000;

/** A phone's session has no such limit: the app may sit unopened for a year. */
export const BROWSER_SESSION_LIFE_MS = 12 * HOUR_MS;
export const SESSION_IDLE_LOCK_MS = 15 * MINUTE_MS;
export const DELETION_GRACE_MS = 7 * DAY_MS;
