import { ApiError, errorBodySchema } from "@domain/errors";
import type { Membership, MembershipStatus, Plan } from "@domain/membership";
import type { AxiosError, AxiosInstance, AxiosRequestConfig } from "axios";
import type { Billing } from "@/services/billing";

const PRICES: Record<Plan, string> = { monthly: "$4.99", yearly: "$39.99" };

export interface DevBilling extends Billing {
  setStatus(status: MembershipStatus, plan?: Plan): Promise<void>;
}

/** A store that charges nothing. It sets the record through a route that only the dev server has. */
export function createDevBilling(http: AxiosInstance, sessionToken: () => string | null): DevBilling {
  async function call<Answer>(request: AxiosRequestConfig): Promise<Answer> {
    try {
      const headers = { Authorization: `Bearer ${sessionToken()}` };
      return (await http.request<Answer>({ ...request, headers })).data;
    } catch (error) {
      const refusal = errorBodySchema.safeParse((error as AxiosError).response?.data).data?.error;
      throw new ApiError(refusal?.code ?? "UNAVAILABLE");
    }
  }

  const read = () => call<Membership>({ url: "/dev/membership" });

  async function setStatus(status: MembershipStatus, plan?: Plan): Promise<void> {
    await call({ method: "PUT", url: "/dev/membership", data: { status, plan } });
  }

  return {
    setStatus,
    getStatus: async () => ({ status: (await read()).status, prices: PRICES }),

    async buy(plan) {
      await setStatus("active", plan);
      return "bought";
    },

    async restore() {
      const { plan } = await read();
      if (!plan) return "nothing";
      await setStatus("active", plan);
      return "restored";
    },

    // A store's page offers one change: ending the renewal, or taking it up again.
    async manage() {
      const { status, plan } = await read();
      if (plan) await setStatus(status === "active" ? "canceled" : "active", plan);
    },
  };
}
