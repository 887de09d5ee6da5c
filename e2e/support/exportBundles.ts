import { join } from "node:path";
import { buildWeb } from "../../scripts/buildWeb";
import { exportDevWeb, ROOT } from "../../scripts/expo";

export const PRODUCTION_BUNDLE = join(ROOT, "dist/e2e/production");
export const DEV_BUNDLE = join(ROOT, "dist/e2e/dev");

export default async function exportBundles() {
  if (process.env.REUSE_BUNDLES) return;
  await Promise.all([buildWeb(PRODUCTION_BUNDLE), exportDevWeb(DEV_BUNDLE)]);
}
