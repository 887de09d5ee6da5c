import cors from "@fastify/cors";
import { z } from "zod";
import { parseInput } from "@domain/errors";
import { MEMBERSHIP_STATUSES, membershipAt, PLANS, withStatus } from "@domain/membership";
import { saveMembership } from "../../server/src/queries/accounts";
import { admit } from "../../server/src/routes/guard";
import type { Server } from "../../server/src/server";
import { showMembership } from "../../server/src/services/accountState";

const LOCAL_ORIGIN = /^http:\/\/(([\w-]+\.)*localhost|127(\.\d+){3}|\[::1\])(:\d+)?$/;
const membershipChange = z.object({ status: z.enum(MEMBERSHIP_STATUSES), plan: z.enum(PLANS).nullish() });

/** Lets Expo's own origins call the server, and lets the local Billing set a membership. */
export async function registerDevRoutes({ app, context }: Server): Promise<void> {
  await app.register(cors, {
    origin: LOCAL_ORIGIN,
    methods: ["GET", "POST", "PUT", "DELETE"],
    exposedHeaders: ["ETag", "Retry-After", "Content-Disposition", "Date"],
    maxAge: 7200,
  });

  app.get("/dev/membership", async (request) => {
    const { account } = await admit(context, request, { access: "holder" });
    return showMembership(account, context.clock.now());
  });

  app.put("/dev/membership", async (request) => {
    const { account } = await admit(context, request, { access: "holder" });
    const now = context.clock.now();
    const membership = withStatus(account, parseInput(membershipChange, request.body), now);
    await saveMembership(context.pool, account.id, membership);
    return membershipAt(membership, now);
  });
}
