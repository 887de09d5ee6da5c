import { type Email, emailPage, footnote, paragraph } from "./layout";

/** The note that goes with documents. A fax gateway makes its cover page from the text. */
export function coverNote(holderName: string, documents: { title: string; memberName: string }[]): Email {
  const title = `Documents from ${holderName}`;
  const opening = `${holderName} asked a Kinflare assistant to send you:`;
  const lines = documents.map(
    (document, index) => `${index + 1}. ${document.title} (${document.memberName})`,
  );
  const closing = "These documents are private. If they were not meant for you, please destroy them.";
  return {
    subject: title,
    text: [opening, lines.join("\n"), closing].join("\n\n"),
    html: emailPage({ title }, [
      paragraph(opening),
      ...lines.map((line) => paragraph(line, "margin-top:8px;font-weight:600")),
      footnote(closing),
    ]),
  };
}
