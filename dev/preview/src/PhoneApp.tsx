import "./browserControls.css";

import { App } from "@gravelnote/mobile/src/App";
import { colorScheme } from "nativewind";
import { type ReactElement, useEffect, useState } from "react";
import { useColorScheme } from "react-native";

import { createSimulatedPhone } from "./createSimulatedPhone";

function getApiUrl(): string {
  const apiUrl = new URLSearchParams(window.location.search).get("api") ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error("the preview needs the api query parameter or EXPO_PUBLIC_API_URL");
  return apiUrl;
}

export function PhoneApp(): ReactElement {
  const [phone] = useState(() => createSimulatedPhone(getApiUrl()));
  const systemColorScheme = useColorScheme();

  useEffect(() => {
    window.previewControls = phone.controls;
  }, [phone]);

  // On the web, NativeWind's class-based dark mode does not follow prefers-color-scheme by itself.
  useEffect(() => colorScheme.set(systemColorScheme === "dark" ? "dark" : "light"), [systemColorScheme]);

  return <App services={phone.services} />;
}
