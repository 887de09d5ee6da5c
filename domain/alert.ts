import { z } from "zod";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "./clock";
import { id, instant, sanitisedText } from "./fields";

export const CHANNELS = ["sms", "email"] as const;
export const ALERT_KINDS = ["help", "safe", "practice"] as const;

export const MAX_RECIPIENTS = 10;
export const MAX_ALERTS_PER_SESSION_PER_HOUR = 30;
export const MAX_PRACTICE_ALERTS_PER_DAY = 5;
/** How long the phone, and then the server, keep trying. */
export const ALERT_RETRY_PERIOD_MS = DAY_MS;
export const MAX_FIX_AGE_MS = 2 * MINUTE_MS;
export const FIX_WAIT_MS = 10 * SECOND_MS;

const amount = z.number().min(0).max(1e10).nullish();

export const alertFields = z
  .object({
    id,
    kind: z.enum(ALERT_KINDS).nullish(),
    message: sanitisedText,
    channels: z.array(z.enum(CHANNELS)).min(1, "Choose text, email or both.").max(CHANNELS.length),
    contactIds: z.array(id).max(250).nullish(),
    lat: z.number().min(-90).max(90).nullish(),
    lng: z.number().min(-180).max(180).nullish(),
    accuracyM: amount,
    approximate: z.boolean().nullish(),
    // Ages, not clock times: a phone's clock may be wrong.
    fixAgeS: amount,
    waitedS: amount,
  })
  .refine(({ lat, lng }) => (lat == null) === (lng == null), {
    path: ["lng"],
    error: "Give both lat and lng, or neither.",
  });

export const deliverySchema = z.object({
  contactId: id,
  channel: z.enum(CHANNELS),
  /** `delivered` once the gateway has accepted it. */
  status: z.enum(["pending", "delivered", "failed"]),
  sentAt: instant.nullable(),
  /** When the carrier confirmed that a text reached the handset. */
  confirmedAt: instant.nullable(),
  error: z.string().nullable(),
});

/** It holds no name, number or address, because a locked session may read it. */
export const alertSchema = z.object({
  id,
  kind: z.enum(ALERT_KINDS),
  message: z.string(),
  channels: z.array(z.enum(CHANNELS)),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  approximate: z.boolean(),
  mapUrl: z.string().nullable(),
  status: z.enum(["queued", "sending", "sent", "partial", "failed"]),
  createdAt: instant,
  deliveries: z.array(deliverySchema),
});

export type Channel = (typeof CHANNELS)[number];
export type AlertKind = (typeof ALERT_KINDS)[number];
export type AlertRequest = z.output<typeof alertFields>;
export type Delivery = z.infer<typeof deliverySchema>;
export type Alert = z.infer<typeof alertSchema>;

/** A delivery's error when its contact has not synced yet. Repeating the alert afterwards sends it. */
export const UNKNOWN_CONTACT_ERROR = "This contact is not saved to your account yet";

export function alertStatus(deliveries: Pick<Delivery, "status">[]): Alert["status"] {
  if (deliveries.some(({ status }) => status === "pending")) return "sending";
  const delivered = deliveries.filter(({ status }) => status === "delivered").length;
  if (delivered === 0) return "failed";
  return delivered === deliveries.length ? "sent" : "partial";
}
