import { z } from "zod";
import { email } from "@domain/fields";

const describeUrl = (example: string) => `must be like ${example}, with its credentials percent-encoded`;
const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, hostname: /./, error: describeUrl(example) });
/** An unencoded "/", "?" or "#" in a password ends the authority early, so the user name parses as the host. */
const gatewayUrl = (protocol: RegExp, example: string) =>
  address(protocol, example).refine((url) => /^\w+:\/\/[^/?#]+\/?$/.test(url), describeUrl(example));
const count = (max: number) => {
  const error = `must be a whole number from 1 to ${max}`;
  return z.coerce.number(error).int(error).min(1, error).max(max, error);
};
const isEmail = (text: string) => email.safeParse(text).success;
// pg also accepts credentials with an empty host, for a Unix socket.
const isDatabaseUrl = (url: string) =>
  /^postgres(ql)?:\/\/[^#]*$/.test(url) && URL.canParse(url.replace("@/", "@localhost/"));
const ipAddress = z.union([z.ipv4(), z.ipv6()]);
const ipRange = z.union([ipAddress, z.cidrv4(), z.cidrv6()]);
const isHost = (text: string) => ipAddress.or(z.hostname()).safeParse(text).success;
const isIpRangeList = (text: string) =>
  text.split(",").every((item) => ipRange.safeParse(item.trim()).success);
const normalisePhone = (text: string) => (text.startsWith("+") ? text.replace(/[\s().-]/g, "") : text);
const PORT_ERROR = "must be a port number";

const settings = z.object({
  DATABASE_URL: z.string().refine(isDatabaseUrl, describeUrl("postgres://user:password@host/database")),
  DATABASE_CONNECTIONS: count(200).default(10),
  MASTER_KEY: z
    .string()
    .regex(/^[A-Za-z0-9+/]{43}=$/, "must be 32 bytes in base64 (openssl rand -base64 32)")
    .transform((key) => Buffer.from(key, "base64")),
  FILES_DIR: z.string(),
  SMTP_URL: gatewayUrl(/^smtps?$/, "smtp://user:password@host:587"),
  MAIL_FROM: z.string().refine(isEmail, "must be like Kinflare <alerts@example.org>"),
  SMTP_CONNECTIONS: count(100).default(10),
  SMPP_URL: gatewayUrl(/^s?smpp$/, "ssmpp://id:password@host:3550").optional(),
  SMPP_RECEIPT_IDS: z.enum(["same", "decimal"], "must be same or decimal").default("same"),
  SMS_FROM: z
    .string()
    .overwrite(normalisePhone)
    .regex(/^(\+?\d{3,15}|[A-Za-z0-9 ]{1,11})$/, "must be a phone number, or a name of at most 11 letters")
    .default("Kinflare"),
  FAX_ADDRESS: z
    .string()
    .refine((text) => text.includes("{digits}") && isEmail(text), "must be like {digits}@fax.example.org")
    .optional(),
  FAX_SUBJECT: z.string().optional(),
  ASSISTANT_PHONE: z
    .string()
    .overwrite(normalisePhone)
    .pipe(z.e164("must be a number like +12025550100"))
    .optional(),
  HOST: z
    .string()
    .refine(isHost, "must be an IP address or a host name, without a port")
    .default("127.0.0.1"),
  PORT: z.coerce.number(PORT_ERROR).int(PORT_ERROR).min(0, PORT_ERROR).max(65535, PORT_ERROR).default(3000),
  TRUST_PROXY: z
    .union([z.stringbool(), z.string()])
    .refine(
      (value) => typeof value === "boolean" || isIpRangeList(value),
      "must be true, false or a comma-separated list of IP addresses or ranges",
    )
    .default(false),
  GOOGLE_MAPS_WEB_KEY: z.string().optional(),
  SENTRY_DSN: address(/^https?$/, "https://key@sentry.example.org/1").optional(),
});

export type Config = z.output<typeof settings>;
export type Environment = Record<string, string | undefined>;

function read<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  // A name with nothing after it, as in .env.example, is not set.
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path: [name], message }) =>
    given[String(name)] ? `${String(name)} ${message}` : `${String(name)} is not set`,
  );
  throw new Error(`Check the settings: ${[...new Set(faults)].join("; ")}.`);
}

export function readConfig(environment: Environment): Config {
  return read(settings, environment);
}

export function readDatabaseUrl(environment: Environment): string {
  return read(settings.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
