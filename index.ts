import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { createDeviceAdapters } from "@/adapters/device-adapters";
import { App } from "@/app";

const adapters = createDeviceAdapters();

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { adapters }));
