import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createAdapters } from "@/platform/adapters";
import { readBuildSettings } from "@/platform/settings";
import { createNativeViews } from "@/platform/views/views";
import { Root } from "@/Root";
import { createApp } from "@/state/createApp";

const settings = readBuildSettings();
const app = createApp(createAdapters(settings));
const views = createNativeViews(settings);

registerRootComponent(() => <Root app={app} views={views} />);
