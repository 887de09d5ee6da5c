import { type AlertRequest, alertStatus, UNKNOWN_CONTACT_ERROR } from "@domain/alert";
import { alertText, isApproximate, mapUrl, PRESET_MESSAGES } from "@domain/alertText";
import { toInstant } from "@domain/clock";
import { ApiError } from "@domain/errors";
import { planDeliveries } from "@domain/recipients";
import { listRecords } from "./records";
import { type Call, type Handlers, isUnlocked } from "./state";

const show = (alert) => ({ ...alert, status: alertStatus(alert.deliveries) });

function newAlert({ holder, session, now }: Call, request: AlertRequest) {
  const kind = request.kind ?? "help";
  return {
    ...{ lat: null, lng: null, accuracyM: null, ...request, kind },
    message: request.message || PRESET_MESSAGES[kind],
    approximate: isApproximate(request),
    mapUrl: mapUrl(request),
    createdAt: toInstant(now),
    sessionId: session.id,
    text: alertText(holder.account, request),
    deliveries: [],
  };
}

export const alertHandlers: Handlers = {
  "alerts.send"({ body, ...call }) {
    const { state, holder, now } = call;
    if ((body.kind ?? "help") !== "help" && !isUnlocked(call)) throw new ApiError("LOCKED");
    const earlier = holder.alerts.get(body.id);
    const alert = earlier ?? newAlert(call, body);
    const contactIds = earlier?.deliveries.map(({ contactId }) => contactId) ?? body.contactIds;
    const planned = planDeliveries(listRecords(call, "contacts"), { channels: alert.channels, contactIds });

    for (const { address } of planned) {
      const isSent = state.messages.some(({ alertId, to }) => alertId === alert.id && to === address);
      if (address && !isSent)
        state.messages.push({ alertId: alert.id, to: address, text: alert.text, at: now });
    }
    alert.deliveries = planned.map(({ address, ...delivery }) => ({
      ...delivery,
      status: address ? "delivered" : "failed",
      sentAt: address && toInstant(now),
      confirmedAt: null,
      error: address ? null : UNKNOWN_CONTACT_ERROR,
    }));
    holder.alerts.set(alert.id, alert);
    return show(alert);
  },

  "alerts.get"(call) {
    const alert = call.holder.alerts.get(call.params.id);
    if (!alert || (alert.sessionId !== call.session.id && !isUnlocked(call))) throw new ApiError("NOT_FOUND");
    return show(alert);
  },

  "alerts.list": ({ holder }) => ({ items: [...holder.alerts.values()].reverse().map(show) }),
};
