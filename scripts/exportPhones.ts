import { join } from "node:path";
import { exportPhones, ROOT } from "./expo";

await exportPhones(join(ROOT, "dist/phones"));
console.log("Exported the iOS and Android bundles to dist/phones. They hold nothing from dev/ or test/.");
