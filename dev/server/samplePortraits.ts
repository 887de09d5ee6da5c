import sharp from "sharp";

const draw = (background: string, shapes: string) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="640" height="640" viewBox="0 0 200 200">
      <rect width="200" height="200" fill="${background}"/>${shapes}</svg>`),
  )
    .jpeg({ quality: 88 })
    .toBuffer();

/** A shape on the left, with its mirror image on the right. */
const pair = (shape: string) => `${shape}<g transform="translate(200) scale(-1 1)">${shape}</g>`;

const HAIR = "#2B1D1A";

const face = (skin: string, shade: string, shirt: string) => `
  <path d="M28 200c2-34 30-48 72-48s70 14 72 48z" fill="${shirt}"/>
  <path d="M85 128h30v26a15 13 0 0 1-30 0z" fill="${shade}"/>
  ${pair(`<circle cx="63" cy="102" r="8" fill="${shade}"/>`)}
  <ellipse cx="100" cy="97" rx="37" ry="43" fill="${skin}"/>
  <path d="M62 94c-4-32 16-46 38-46s42 14 38 46c-6-18-18-26-38-26s-32 8-38 26z" fill="${HAIR}"/>
  ${pair(`<ellipse cx="85" cy="99" rx="3.8" ry="4.6" fill="${HAIR}"/><circle cx="86" cy="97.4" r="1.2" fill="#FFF"/>
    <path d="M78 89q7-4 13-1" fill="none" stroke="${HAIR}" stroke-width="2.2" stroke-linecap="round"/>
    <ellipse cx="77" cy="112" rx="6.5" ry="4" fill="#D9705B" opacity=".4"/>`)}
  <path d="M95 110q5 4 10 0" fill="none" stroke="${shade}" stroke-width="2.6" stroke-linecap="round"/>
  <path d="M87 119q13 3 26 0q-3 11-13 11t-13-11z" fill="#FFF"/>`;

export const PORTRAITS = {
  ada: (): Promise<Buffer> =>
    draw(
      "#F6D2A8",
      `<circle cx="100" cy="80" r="56" fill="${HAIR}"/>${face("#9A6240", "#7F4D30", "#2F7A6B")}
      ${pair('<circle cx="62" cy="117" r="7" fill="none" stroke="#E9B44C" stroke-width="2.5"/>')}`,
    ),
  mia: (): Promise<Buffer> =>
    draw(
      "#C8CCF2",
      `${pair(`<circle cx="57" cy="52" r="24" fill="${HAIR}"/><circle cx="72" cy="62" r="10" fill="#FF7A5C"/>`)}
      ${face("#AD7249", "#925A37", "#F2C14E")}`,
    ),
  biscuit: (): Promise<Buffer> =>
    draw(
      "#BADDC9",
      `<path d="M48 200c0-40 20-62 52-62s52 22 52 62z" fill="#D9A05B"/>
      <path d="M78 200c0-26 8-40 22-40s22 14 22 40z" fill="#FFF6E8"/>
      <path d="M66 146q34 24 68 0" fill="none" stroke="#3D6FA8" stroke-width="9" stroke-linecap="round"/>
      <circle cx="100" cy="169" r="7" fill="#E9B44C"/><ellipse cx="100" cy="96" rx="46" ry="50" fill="#E5B06C"/>
      <path d="M95 47h10l5 48c26 12 24 51-10 51s-36-39-10-51z" fill="#FFF6E8"/>
      ${pair(`<path d="M72 52c-28-4-44 30-42 60 2 20 24 20 29 0 3-18 3-40 13-60z" fill="#96592B"/>
        <circle cx="80" cy="89" r="5.5" fill="${HAIR}"/><circle cx="81.5" cy="87" r="1.7" fill="#FFF"/>`)}
      <path d="M92 125h16v10a8 8 0 0 1-16 0z" fill="#EE7F84"/><ellipse cx="100" cy="109" rx="11" ry="8" fill="${HAIR}"/>
      ${pair(`<path d="M100 115q0 16-17 9" fill="none" stroke="${HAIR}" stroke-width="2.4" stroke-linecap="round"/>`)}`,
    ),
};
