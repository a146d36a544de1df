import type { ReactElement } from "react";

import type { DeviceState, PreviewControls } from "../controls";

const PERMISSION_OPTIONS = { "Not asked": "undetermined", Granted: "granted", Denied: "denied" };
const SWITCH_OPTIONS = { On: true, Off: false };

const SETTINGS: { key: keyof DeviceState; label: string; options: Record<string, unknown> }[] = [
  { key: "isOnline", label: "Network", options: SWITCH_OPTIONS },
  { key: "isAppActive", label: "App in foreground", options: SWITCH_OPTIONS },
  { key: "areServicesEnabled", label: "Location services", options: SWITCH_OPTIONS },
  { key: "foreground", label: "Location permission", options: PERMISSION_OPTIONS },
  { key: "background", label: "Background permission", options: PERMISSION_OPTIONS },
  { key: "promptAnswer", label: "Answer to prompts", options: { Allow: "granted", Deny: "denied" } },
  { key: "isPrecise", label: "Precise location", options: SWITCH_OPTIONS },
  { key: "isLocationMocked", label: "Mocked location", options: SWITCH_OPTIONS },
  { key: "isCameraAllowed", label: "Camera permission", options: { Granted: true, Denied: false } },
  { key: "batteryLevel", label: "Battery", options: { "80%": 0.8, "15%": 0.15, "9%": 0.09 } },
  { key: "availableBytes", label: "Storage", options: { "8 GB free": 8e9, Full: 0 } },
  { key: "hasMapTiles", label: "Map tiles", options: { Available: true, Missing: false } },
  { key: "mapDownload", label: "Map download", options: { Succeeds: "succeed", Fails: "fail", Stalls: "stall" } },
];

type Props = { controls: PreviewControls; state: DeviceState };

export function DeviceSettings({ controls, state }: Props): ReactElement {
  return (
    <fieldset>
      <legend>Device</legend>
      {SETTINGS.map(({ key, label, options }) => (
        <label key={key}>
          {label}
          <select
            value={Object.keys(options).find((name) => options[name] === state[key])}
            onChange={(event) => controls.setDeviceState({ [key]: options[event.target.value] })}
          >
            {Object.keys(options).map((name) => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Set the clock
        <input
          type="datetime-local"
          onChange={({ target }) => controls.setClock(target.value ? new Date(target.value).getTime() : Date.now())}
        />
      </label>
      <output>{new Date(Date.now() + state.clockOffsetMs).toString().slice(0, 24)}</output>
    </fieldset>
  );
}
