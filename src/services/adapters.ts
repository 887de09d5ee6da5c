import type { Clock } from "@domain/clock";
import type { AxiosInstance } from "axios";
import type { Billing } from "./billing";
import type { Device } from "./device";

/** All that has an effect. An entry builds these, and nothing else in the app reaches outside. */
export interface Adapters {
  /** Its `baseURL` is the server's origin, without `/v1`. */
  http: AxiosInstance;
  clock: Clock;
  device: Device;
  /** For an error that a boundary caught. Absent when no crash service is configured. */
  reportCrash?: (error: unknown) => void;
  /** Absent in a build without purchases. */
  createBilling?: (sessionToken: () => string | null) => Billing;
}
