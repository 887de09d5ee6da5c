import { ApiError } from "@domain/errors";
import { AxiosError, type AxiosInstance, getAdapter } from "axios";
import type { Output } from "@/services/device";
import { readSwitches } from "../preview/switches";

/** Cuts `http` off while airplane mode is on, and returns an `output` whose downloads are cut off too. */
export function obeyAirplaneMode(http: AxiosInstance, output: Output): Output {
  const send = getAdapter("xhr");
  http.defaults.adapter = async (request) => {
    const answer = readSwitches().airplane ? null : await send(request);
    // Switching it on in mid-call loses the answer to a request that did arrive.
    if (!answer || readSwitches().airplane)
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, request);
    return answer;
  };

  return {
    ...output,
    async download(request) {
      if (readSwitches().airplane) throw new ApiError("UNAVAILABLE");
      return output.download(request);
    },
  };
}
