import { type AlertRequest, alertStatus, UNKNOWN_CONTACT_ERROR } from "@domain/alert";
import { alertText, isApproximate, mapUrl, PRESET_MESSAGES } from "@domain/alertText";
import { toInstant } from "@domain/clock";
import { ApiError } from "@domain/errors";
import { planDeliveries, planRepeatDeliveries } from "@domain/recipients";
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
    const contacts = listRecords(call, "contacts");
    const planned = earlier
      ? planRepeatDeliveries(contacts, alert.channels, alert.deliveries)
      : planDeliveries(contacts, body);

    const isKnownContact = (contactId) => contacts.some(({ id }) => id === contactId);
    alert.deliveries = alert.deliveries.filter(
      ({ address, contactId }) => address || !isKnownContact(contactId),
    );
    for (const delivery of planned) {
      const { address } = delivery;
      if (address) state.messages.push({ alertId: alert.id, to: address, text: alert.text, at: now });
      alert.deliveries.push({
        ...delivery,
        status: address ? "delivered" : "failed",
        sentAt: address && toInstant(now),
        confirmedAt: null,
        error: address ? null : UNKNOWN_CONTACT_ERROR,
      });
    }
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
