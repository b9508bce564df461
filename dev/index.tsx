import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { loadCanvasKit } from "./preview/load-canvas-kit";

function registerPreviewApp(): void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Skia's browser build reads the CanvasKit global on import.
  const { PreviewApp }: typeof import("./preview/preview-app") = require("./preview/preview-app");
  registerRootComponent(PreviewApp);
}

if (Platform.OS === "web") {
  void loadCanvasKit().then(registerPreviewApp);
} else {
  registerPreviewApp();
}
