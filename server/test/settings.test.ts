import { expect, test } from "vitest";
import { readConfig } from "../src/config";

const REQUIRED_SETTINGS = {
  DATABASE_URL: "postgres://127.0.0.1/kinflare",
  MASTER_KEY: `${"A".repeat(43)}=`,
  FILES_DIR: "files",
  SMTP_URL: "smtp://127.0.0.1:25",
  MAIL_FROM: "Kinflare <alerts@example.org>",
};

const readSettings = (overrides) => readConfig({ ...REQUIRED_SETTINGS, ...overrides });

test("every missing or bad setting is named in one line that quotes no value", () => {
  expect(() =>
    readSettings({ MASTER_KEY: "hunter2", FILES_DIR: " ", FAX_ADDRESS: "fax@example.org" }),
  ).toThrow(
    "Check the settings: MASTER_KEY must be 32 bytes in base64 (openssl rand -base64 32); FILES_DIR is not set; FAX_ADDRESS must be like {digits}@fax.example.org.",
  );
});

test("by default the server listens on loopback and trusts no proxy", () => {
  expect(readSettings({ PORT: "" })).toMatchObject({ HOST: "127.0.0.1", PORT: 3000, TRUST_PROXY: false });
});

test.each([
  ["DATABASE_URL", "postgres://kinflare:pa#ss@db.example.org/kinflare"],
  ["SMTP_URL", "smtp://user:1234#abc@mail.example.org:587"],
  ["SMTP_URL", "smtp://user:/abc@mail.example.org:587"],
  ["SMTP_URL", "smtp://mail.example.org:465?secure=true"],
  ["SMTP_URL", "mail.example.org"],
  ["SMPP_URL", "smpp://id:12?ab@sms.example.org:2775"],
  ["TRUST_PROXY", "2"],
  ["TRUST_PROXY", "nginx"],
  ["TRUST_PROXY", "192.0.2.1; 192.0.2.2"],
  ["HOST", "127.0.0.1:3000"],
  ["HOST", "https://kinflare.example.org"],
  ["PORT", "-1"],
  ["ASSISTANT_PHONE", "(202) 555-0100"],
])("%s=%s is rejected by name", (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(`Check the settings: ${name} must`);
});

test.each([
  ["DATABASE_URL", "postgres://kinflare@/kinflare?host=/run/postgresql"],
  ["SMTP_URL", "smtps://ada@example.org:p%2Fss@mail.example.org:465/"],
  ["TRUST_PROXY", "192.0.2.1, 198.51.100.0/24,::1"],
  ["HOST", "::"],
  ["HOST", "localhost"],
  ["SMS_FROM", "Kin Flare"],
])("%s=%s is accepted unchanged", (name, value) => {
  expect(readSettings({ [name]: value })[name]).toBe(value);
});

test.each(["SMS_FROM", "ASSISTANT_PHONE"])("a formatted international %s is normalised to E.164", (name) => {
  expect(readSettings({ [name]: "+1 (202) 555-0100" })[name]).toBe("+12025550100");
});
