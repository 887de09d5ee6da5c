import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { lazy, Suspense } from "react";
import { readBuildSettings } from "@/platform/settings";
import { createNativeViews } from "@/platform/views/views";
import { Root } from "@/Root";
import { createApp } from "@/state/createApp";
import { createDevAdapters } from "./adapters";

const DevApp = lazy(async () => {
  const settings = readBuildSettings();
  const app = createApp(await createDevAdapters(settings));
  const views = createNativeViews(settings);
  return { default: () => <Root app={app} views={views} /> };
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
