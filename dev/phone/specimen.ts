/** A 12-megapixel camera's, so that the app has to shrink it. */
const SHOT = { width: 4032, height: 3024 };
const CARD_COLOURS = ["#1F5C8B", "#2E6B4F", "#6B3F86", "#9A4A1F"];

const between = (low: number, high: number): number => low + Math.random() * (high - low);
const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join("");

const field = (y: number, label: string, value: string): string => `
  <text x="215" y="${y}" font-size="14" fill="#667" letter-spacing="1.5">${label}</text>
  <text x="215" y="${y + 28}" font-size="25" font-weight="700" fill="#223">${value}</text>`;

const front = (colour: string): string => `
  <path d="M0 24Q0 0 24 0H596Q620 0 620 24V84H0Z" fill="${colour}"/>
  <text x="32" y="54" font-size="30" font-weight="700" fill="#fff" letter-spacing="3">SPECIMEN CARD</text>
  <svg x="32" y="116" width="156" height="200">
    <rect width="156" height="200" rx="10" fill="#D5DEE8"/>
    <circle cx="78" cy="78" r="40" fill="#8798AC"/><ellipse cx="78" cy="200" rx="68" ry="72" fill="#8798AC"/>
  </svg>
  ${field(132, "NAME", "SAMPLE, Alex")}
  ${field(202, "NUMBER", `S ${Math.floor(between(1000, 9999))} ${Math.floor(between(1000, 9999))}`)}
  ${field(272, "ISSUED BY", "Example County")}
  <text x="32" y="358" font-size="15" fill="#667">Not a real document</text>`;

const back = (colour: string): string => `
  <rect y="36" width="620" height="68" fill="#26262B"/>
  <text x="32" y="152" font-size="22" font-weight="700" fill="${colour}" letter-spacing="2">SPECIMEN CARD · BACK</text>
  <text x="32" y="186" font-size="18" fill="#334">If found, return to 1 Example Street, Sampletown.</text>
  <text x="32" y="214" font-size="18" fill="#334">Questions: (202) 555-0100</text>
  ${repeat(69, (bar) => `<rect x="${32 + bar * 8}" y="256" width="${between(1.5, 6)}" height="96" fill="#223"/>`)}`;

const woodGrain = (): string =>
  repeat(70, () => {
    const path = `M0 ${between(0, 600)}q200 ${between(-12, 12)} 400 0t400 0`;
    return `<path d="${path}" fill="none" stroke="#5A3A1C" stroke-width="${between(0.5, 4)}" opacity=".1"/>`;
  });

/** A card on a table, never lying quite the same way twice. Shots alternate between front and back. */
export async function photographSpecimen(shotsTaken: number): Promise<HTMLCanvasElement> {
  const colour = CARD_COLOURS[Math.floor(shotsTaken / 2) % CARD_COLOURS.length] as string;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 600"
      width="${SHOT.width}" height="${SHOT.height}" font-family="Helvetica, Arial, sans-serif">
    <radialGradient id="lamp" cx=".3" cy=".2" r="1"><stop stop-color="#D2AE84"/><stop offset="1" stop-color="#96704A"/></radialGradient>
    <rect width="800" height="600" fill="url(#lamp)"/>${woodGrain()}
    <g transform="translate(${between(80, 100)} ${between(95, 115)}) rotate(${between(-4, 4)} 310 195)">
      ${repeat(6, (step) => `<rect x="${step}" y="${2 * step}" width="620" height="390" rx="26" opacity=".06"/>`)}
      <rect width="620" height="390" rx="24" fill="#F7F7F3"/>
      ${shotsTaken % 2 === 0 ? front(colour) : back(colour)}
    </g>
  </svg>`;

  const drawing = new Image();
  drawing.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await drawing.decode();
  const canvas = Object.assign(document.createElement("canvas"), SHOT);
  canvas.getContext("2d")?.drawImage(drawing, 0, 0);
  return canvas;
}
