// First, because uuid needs the global crypto object that this module installs.
import "react-native-get-random-values";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./src/App";
import { createDeviceServices } from "./src/platform/deviceServices";
import { defineLocationTask } from "./src/platform/location/locationTask";
import { storeLocationFixes } from "./src/recording/storeLocationFixes";

const services = createDeviceServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
});

defineLocationTask(async (fixes) => storeLocationFixes(services, await services.fixTimeAligner.alignBatch(fixes)));

registerRootComponent(() => createElement(App, { services }));
