import { parseArgs } from "node:util";
import { z } from "zod";
import { toInstant } from "@domain/clock";
import { calendarDate, email as emailField } from "@domain/fields";
import { accessEnd, MEMBERSHIP_STATUSES, membershipAt, PLANS, withStatus } from "@domain/membership";
import type { Db } from "../db";
import { findAccount, saveMembership } from "../queries/accounts";
import { addStaff, removeStaff } from "../queries/staff";

const USAGE = `Usage:
  npm run admin -- staff add|remove <email>
  npm run admin -- membership <email> ${MEMBERSHIP_STATUSES.join("|")} [--plan ${PLANS.join("|")}] [--until YYYY-MM-DD]`;

/** Gives the line to print. */
type Command = (db: Db, now: number) => Promise<string>;

function read<Value>(schema: z.ZodType<Value>, given: string | undefined, what: string): Value {
  const result = schema.safeParse(given);
  if (!result.success) throw new Error(`${given ? `"${given}" is not` : "Give"} ${what}.\n${USAGE}`);
  return result.data;
}

function staffCommand([action, address]: string[]): Command {
  const adding = read(z.enum(["add", "remove"]), action, "add or remove") === "add";
  const email = read(emailField, address, "an email address");
  return async (db) => {
    if (adding) await addStaff(db, email);
    else if (!(await removeStaff(db, email))) throw new Error(`${email} is not a member of staff.`);
    return adding ? `${email} can now sign in at /console.` : `${email} is removed and signed out.`;
  };
}

function membershipCommand([address, status]: string[], options: { plan?: string; until?: string }): Command {
  const email = read(emailField, address, "an email address");
  const lastDay = read(calendarDate.optional(), options.until, "a date like 2027-03-09");
  const change = {
    status: read(z.enum(MEMBERSHIP_STATUSES), status, "a status"),
    plan: read(z.enum(PLANS).optional(), options.plan, "a plan"),
    until: lastDay ? Date.parse(`${lastDay}T23:59:59.999Z`) : undefined,
  };
  return async (db, now) => {
    const account = await findAccount(db, "email", email);
    if (!account) throw new Error(`${email} has no account.`);
    // A cancellation keeps the current period instead of starting a new one.
    const periodEnd = Date.parse(account.currentPeriodEnd ?? account.trialEndsAt);
    const until = change.until ?? (change.status === "canceled" ? periodEnd : undefined);
    const membership = withStatus(account, { ...change, until }, now);
    await saveMembership(db, account.id, membership);
    const current = membershipAt(membership, now).status;
    const access =
      current === "expired" ? "read-only" : `with full access until ${toInstant(accessEnd(membership))}`;
    return `${email} is now ${current}, ${access}.`;
  };
}

export function readCommand(args: string[]): Command {
  const options = { plan: { type: "string" }, until: { type: "string" }, help: { type: "boolean" } } as const;
  const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
  const [name, ...rest] = positionals;
  const hasOptions = Object.keys(values).length > 0;
  if (rest.length <= 2 && name === "staff" && !hasOptions) return staffCommand(rest);
  if (rest.length <= 2 && name === "membership" && !values.help) return membershipCommand(rest, values);
  throw new Error(USAGE);
}
