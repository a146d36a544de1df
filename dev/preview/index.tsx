import { registerRootComponent } from "expo";

import { PhoneApp } from "./src/PhoneApp";
import { PreviewPage } from "./src/panel/PreviewPage";

// The page shows the phone in an iframe, so that sheets, dialogs and window dimensions stay inside the frame.
const isPhoneWindow = new URLSearchParams(window.location.search).has("phone");
registerRootComponent(isPhoneWindow ? PhoneApp : PreviewPage);
