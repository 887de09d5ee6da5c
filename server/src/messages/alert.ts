import type { AlertKind } from "@domain/alert";
import { type AlertContent, alertWording, formatAccuracy, type Sender } from "@domain/alertText";
import { formatPhone } from "@domain/phone";
import { button, COLOURS, type Email, emailPage, footnote, paragraph } from "./layout";

const KINDS: Record<AlertKind, { kicker: string; news: string; colour: string; advice: string }> = {
  help: {
    kicker: "Emergency alert",
    news: "needs help",
    colour: COLOURS.alert,
    advice: "Kinflare has not called the emergency services. If you think they are in danger, call them now.",
  },
  safe: {
    kicker: "All clear",
    news: "is safe",
    colour: COLOURS.good,
    advice: "There is nothing you need to do.",
  },
  practice: {
    kicker: "PRACTICE, not an emergency",
    news: "is testing their alert",
    colour: COLOURS.action,
    advice: "Nobody is in danger. A real alert would come from this same address.",
  },
};

const sentence = (note: string) => `${note.charAt(0).toUpperCase()}${note.slice(1)}.`;

export function alertEmail(sender: Sender, content: AlertContent): Email {
  const { kicker, news, colour, advice } = KINDS[content.kind ?? "help"];
  const { message, notes, mapUrl } = alertWording(content);
  const title = `${sender.name} ${news}`;
  const accuracy =
    mapUrl && content.accuracyM != null ? [`accurate to about ${formatAccuracy(content.accuracyM)}`] : [];
  const details = [...notes, ...accuracy].map(sentence).join(" ");
  const call = sender.phone && `Call ${formatPhone(sender.phone)}`;
  const reason = `You are an emergency contact of ${sender.name} in Kinflare. ${advice}`;

  return {
    subject: `${kicker}: ${title}`,
    text: [
      `${kicker}: ${title}.`,
      message,
      mapUrl,
      details,
      sender.phone && `Call back: ${sender.phone}`,
      reason,
    ]
      .filter(Boolean)
      .join("\n\n"),
    html: emailPage({ kicker, colour, title }, [
      paragraph(message, "font-size:20px"),
      !!mapUrl && button("Open the map", mapUrl, colour),
      !!details && paragraph(details, "text-align:center"),
      !!call && button(call, `tel:${sender.phone}`, COLOURS.action),
      footnote(reason),
    ]),
  };
}
