import { type ReactElement, useEffect, useRef, useState } from "react";

import type { DeviceState, PreviewControls } from "../controls";
import { DeviceSettings } from "./DeviceSettings";
import { ReplayControls } from "./ReplayControls";
import "./panel.css";

const POLL_INTERVAL_MS = 300;

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<{ controls: PreviewControls; state: DeviceState } | null>(null);

  // Polling also picks up the new controls after the frame reloads.
  useEffect(() => {
    const timer = setInterval(() => {
      const controls = frameRef.current?.contentWindow?.previewControls;
      setPhone(controls ? { controls, state: controls.getDeviceState() } : null);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const frameParameters = new URLSearchParams(window.location.search);
  frameParameters.set("phone", "");

  return (
    <main className="preview-page">
      <iframe ref={frameRef} title="Gravelnote" src={`/?${frameParameters}`} />
      <aside>
        <h1>Simulated phone</h1>
        {phone && <ReplayControls controls={phone.controls} />}
        {phone && <DeviceSettings controls={phone.controls} state={phone.state} />}
        <button type="button" onClick={() => frameRef.current?.contentWindow?.location.reload()}>
          Kill and relaunch the app
        </button>
      </aside>
    </main>
  );
}
