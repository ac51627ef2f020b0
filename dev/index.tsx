// The development entry point: stand-ins in a browser, the real device on a phone.
import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { getDevApiUrl } from "./apiUrl";
import { browserDevice } from "./browser/device";
import { CameraControls } from "./browser/CameraControls";
import { isSessionPopup } from "./browser/sessions";
import { DemoLogins } from "./DemoLogins";

import { App } from "@/app/App";
import { nativeDevice } from "@/device/native";

const isBrowser = Platform.OS === "web";
const device = isBrowser ? browserDevice : nativeDevice;
const apiUrl = getDevApiUrl();

function DevelopmentApp() {
  return (
    <App device={device} apiUrl={apiUrl}>
      <DemoLogins />
      {isBrowser && <CameraControls />}
    </App>
  );
}

if (!(isBrowser && isSessionPopup())) registerRootComponent(DevelopmentApp);
