import { join } from "node:path";
import sharp from "sharp";
import { mark } from "../src/theme/mark";
import { colors } from "../src/theme/tokens";
import { ROOT } from "./expo";

interface Icon {
  sizePx: number;
  /** The graphite tile's corner radius, out of 100. Without it there is no tile. */
  corner?: number;
  markScale: number;
}

const ICONS: Record<string, Icon> = {
  // iOS rounds the corners itself.
  "icon.png": { sizePx: 1024, corner: 0, markScale: 1 },
  // Android shows only the middle two thirds, in a shape of the launcher's choosing.
  "adaptive-icon.png": { sizePx: 1024, markScale: 0.62 },
  "splash.png": { sizePx: 512, corner: 26, markScale: 1 },
  "favicon.png": { sizePx: 96, corner: 24, markScale: 1.2 },
};

function draw({ sizePx, corner, markScale }: Icon): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${sizePx}" height="${sizePx}">
    ${corner === undefined ? "" : `<rect width="100" height="100" rx="${corner}" fill="${colors.action}"/>`}
    <g transform="translate(50 50) scale(${markScale}) translate(-50 -50)">
      <path d="${mark.house}" fill="none"
        stroke="${colors.markHouse}" stroke-width="${mark.houseStroke}" stroke-linejoin="round"/>
      <path d="${mark.spark}" fill="${colors.markSpark}"/>
    </g>
  </svg>`;
}

for (const [name, icon] of Object.entries(ICONS)) {
  const picture = sharp(Buffer.from(draw(icon)));
  // The App Store refuses an icon that has an alpha channel.
  if (icon.corner === 0) picture.removeAlpha();
  await picture.png({ compressionLevel: 9 }).toFile(join(ROOT, "assets", name));
}
