import { type ComponentType, createElement, use } from "react";
import { readBuildSettings } from "./platform/settings";

type Routes = ReturnType<typeof require.context>;

/**
 * Two chunks: the way in, and all the rest. With Expo's own chunk for each page, sign-in would load whatever
 * any two pages share, and no new page could open once the connection had gone.
 */
function splitAfterSignIn(): Routes {
  const wayIn = require.context("./app", true, /^\.\/(_layout|\(auth\)\/(welcome|sign-in))\.tsx$/);
  // One promise for every page, so that only the first has to wait.
  let rest: Promise<{ allRoutes: Routes }> | undefined;
  const loadRest = () => (rest ??= import("./allRoutes"));

  const deferred = (file: string) => ({
    default: function DeferredRoute(props: object) {
      return createElement(use(loadRest()).allRoutes<{ default: ComponentType }>(file).default, props);
    },
  });
  const load = (file: string) => (wayIn.keys().includes(file) ? wayIn(file) : deferred(file));
  return Object.assign(load, wayIn, { keys: () => readBuildSettings().routeFiles });
}

// Unsplit, Metro's development server finds a new route without a restart.
export const routes = __DEV__ ? require.context("./app", true, /\.tsx$/) : splitAfterSignIn();
