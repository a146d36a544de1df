import { type ReactElement, useState } from "react";

import { generateSampleRoute, SAMPLE_START, simulateFixes } from "../../../sample-rides";
import { SAMPLE_ROUTE_OPTIONS } from "../../../sample-rides/sampleRouteOptions";
import type { PreviewControls } from "../controls";

const RIDING_SPEED_MS = 14;
const SPEED_FACTORS = [1, 5, 20, 100];

export function ReplayControls({ controls }: { controls: PreviewControls }): ReactElement {
  const [routeName, setRouteName] = useState(Object.keys(SAMPLE_ROUTE_OPTIONS)[0]);
  const [speedFactor, setSpeedFactor] = useState(20);

  function startReplay(): void {
    const options = Object.entries(SAMPLE_ROUTE_OPTIONS).find(([name]) => name === routeName)?.[1];
    if (!options) return;
    const fixes = simulateFixes(generateSampleRoute(options), {
      speedMs: RIDING_SPEED_MS,
      startedAt: 0,
      noiseSigmaM: 3,
    });
    void controls.replayFixes(fixes, speedFactor);
  }

  function setPosition(position: typeof SAMPLE_START | null): void {
    controls.stopReplay();
    controls.setDeviceState({ position });
  }

  return (
    <fieldset>
      <legend>GPS</legend>
      <label>
        Route
        <select value={routeName} onChange={(event) => setRouteName(event.target.value)}>
          {Object.keys(SAMPLE_ROUTE_OPTIONS).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <label>
        Replay speed
        <select value={speedFactor} onChange={(event) => setSpeedFactor(Number(event.target.value))}>
          {SPEED_FACTORS.map((factor) => (
            <option key={factor} value={factor} label={`${factor}×`} />
          ))}
        </select>
      </label>
      <button type="button" onClick={() => setPosition(SAMPLE_START)}>
        Park at the start
      </button>
      <button type="button" onClick={startReplay}>
        Ride the route
      </button>
      <button type="button" onClick={controls.stopReplay}>
        Park here
      </button>
      <button type="button" onClick={() => setPosition(null)}>
        Lose the signal
      </button>
    </fieldset>
  );
}
