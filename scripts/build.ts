import { join } from "node:path";
import { buildServer } from "./buildServer";
import { buildWeb } from "./buildWeb";
import { ROOT } from "./expo";

await Promise.all([
  buildServer(),
  buildWeb(join(ROOT, "dist/web"), { mapsFolder: join(ROOT, "dist/web-maps") }),
]);
console.log("Built the server in server/dist and the web app in dist/web. Run them with `npm start`.");
