import { type Html, html } from "@domain/html";

export interface Email {
  subject: string;
  text: string;
  html?: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export const COLOURS = {
  ink: "#1F2230",
  muted: "#4F5366",
  action: "#2A2D3C",
  alert: "#C4301F",
  good: "#1B6644",
};

// Styles are inline, since many mail apps drop a style sheet.

export function paragraph(text: string, style = ""): Html {
  return html`<p dir="auto" style="margin:16px 0 0;${style}">${text}</p>`;
}

export function footnote(text: string): Html {
  return paragraph(text, `font-size:14px;color:${COLOURS.muted}`);
}

export function button(label: string, href: string, colour: string): Html {
  const style = [
    "display:block;margin-top:16px;padding:17px 20px;border-radius:30px;text-align:center",
    `background:${colour};color:#FFF;font-size:19px;font-weight:700;text-decoration:none`,
  ].join(";");
  return html`<a href="${href}" style="${style}">${label}</a>`;
}

export function emailPage(
  { kicker = "Kinflare", colour = COLOURS.muted, title }: { kicker?: string; colour?: string; title: string },
  parts: (Html | false)[],
): string {
  const styles = {
    body: `margin:0;padding:16px;background:#F8F5F1;color:${COLOURS.ink};font:17px/1.4 system-ui,Arial,sans-serif`,
    card: "max-width:480px;margin:0 auto;padding:24px;border-radius:26px;background:#FFF;overflow-wrap:anywhere",
    kicker: `margin:0;color:${colour};font-size:13px;font-weight:700;letter-spacing:1px;text-transform:uppercase`,
    title: "margin:6px 0 0;font-size:28px;line-height:1.15",
  };
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
      </head>
      <body style="${styles.body}">
        <div style="${styles.card}">
          <p style="${styles.kicker}">${kicker}</p>
          <h1 style="${styles.title}">${title}</h1>
          ${parts}
        </div>
      </body>
    </html>`;
  return page.markup;
}
