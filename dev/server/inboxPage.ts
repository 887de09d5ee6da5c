import { formatTime } from "@domain/dates";
import { Html, html } from "@domain/html";
import { formatPhone } from "@domain/phone";
import { dotted, formatBytes } from "@domain/text";
import type { Message } from "./inbox";

const KIND_LABELS = { email: "Email", sms: "Text", fax: "Fax" };

const STYLES = new Html(`
  * { box-sizing: border-box; }
  body { margin: 0; min-height: 100vh; color: #1F2230; font: 16px/1.4 system-ui, sans-serif; overflow-wrap: anywhere;
    background: radial-gradient(60% 45% at 0 0, #F8DEC0BF, transparent), radial-gradient(60% 45% at 100% 25%, #F3CFCBBF, transparent),
      radial-gradient(60% 45% at 0 65%, #D3D6F2BF, transparent), radial-gradient(60% 45% at 100% 100%, #C2DCEBBF, transparent), #F3F2F2;
    background-attachment: fixed; }
  main { max-width: 680px; margin: 0 auto; padding: 32px 20px; }
  h1 { margin: 0 0 20px; font-size: 30px; }
  h2 { margin: 12px 0 0; font-size: 18px; }
  p { margin: 8px 0 0; }
  a { color: inherit; }
  article, .empty { margin-bottom: 12px; padding: 20px; border: 1px solid #FFFFFFD9; border-radius: 26px; background: #FFFFFFA6; box-shadow: 0 8px 20px -6px #34325429; }
  #messages:not(:empty) + .empty { display: none; }
  header, footer { display: flex; flex-wrap: wrap; gap: 8px 10px; align-items: center; }
  time { margin-left: auto; font-size: 14px; }
  time, .kicker, .empty { color: #4F5366; }
  .kicker { font-size: 12px; font-weight: 700; letter-spacing: 1.4px; text-transform: uppercase; }
  .kind { padding: 3px 12px; border-radius: 99px; font-size: 13px; font-weight: 700; }
  .email { background: #C8CCF2; } .sms { background: #BADDC9; } .fax { background: #F6D2A8; }
  .text { white-space: pre-wrap; }
  code { padding: 2px 10px; border-radius: 10px; background: #FCEBC8; font-size: 20px; font-weight: 700; letter-spacing: 2px; user-select: all; white-space: nowrap; }
  footer a { margin-top: 12px; padding: 10px 16px; border-radius: 22px; background: #FFF; font-size: 14px; font-weight: 600; text-decoration: none; }
  footer a:hover { background: #2A2D3C; color: #FFF; }
`);

const SCRIPT = new Html(`
  new EventSource("/events").onmessage = ({ data }) =>
    document.getElementById("messages").insertAdjacentHTML("afterbegin", JSON.parse(data));
`);

export const INBOX_PAGE = html`<!doctype html>
  <html lang="en">
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <link rel="icon" href="data:," />
      <title>Inbox · Kinflare</title>
      <style>
        ${STYLES}
      </style>
    </head>
    <body>
      <main>
        <p class="kicker">Kinflare development</p>
        <h1>Inbox</h1>
        <div id="messages" role="log"></div>
        <p class="empty">Nothing yet. Sign-in codes, alerts and faxes appear here as they arrive.</p>
      </main>
      <script>
        ${SCRIPT};
      </script>
    </body>
  </html>`.markup;

/** Makes links clickable and codes easy to copy. All the rest stays text. */
function markUp(text: string): (Html | string)[] {
  return text.split(/(https:\/\/\S+|(?<=code is )\d{8})/).map((piece, place) => {
    if (place % 2 === 0) return piece;
    const isLink = piece.startsWith("https:");
    return isLink
      ? html`<a href="${piece}" target="_blank" rel="noreferrer">${piece}</a>`
      : html`<code>${piece}</code>`;
  });
}

export function messageCard(message: Message): string {
  const { index, kind, to, subject, text, attachments, parts, receivedAt } = message;
  const link = (path: string, label: string) =>
    html`<a href="/messages/${index}/${path}" target="_blank">${label}</a>`;
  return html`<article>
    <header>
      <span class="kind ${kind}">${KIND_LABELS[kind]}</span>
      <strong>${formatPhone(to)}</strong>
      <time>${dotted(parts > 1 && `${parts} parts`, formatTime(receivedAt))}</time>
    </header>
    ${subject && html`<h2>${subject}</h2>`}
    <p class="text">${markUp(text.trim())}</p>
    <footer>
      ${message.html && link("html", "View as sent")}
      ${attachments.map((file, place) => link(`files/${place}`, dotted(file.filename, formatBytes(file.content.length))))}
    </footer>
  </article>`.markup;
}
