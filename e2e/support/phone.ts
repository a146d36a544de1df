import type { LatLon } from "@gravelnote/domain/geometry";
import type { Fix } from "@gravelnote/domain/recording";
import { expect, type Page } from "@playwright/test";

import type { DeviceActivity, DeviceState } from "../../dev/preview/src/controls";

export type Credentials = { email: string; password: string };

/** One simulated phone: a browser context that runs the preview. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Opens the app. On a running app this is a kill and a relaunch: only stored data survives. */
  async launchApp(): Promise<void> {
    await this.page.goto(`${process.env.PREVIEW_URL}/?phone&api=${process.env.API_URL}`);
    await this.page.waitForFunction(() => window.previewControls);
  }

  async signIn({ email, password }: Credentials): Promise<void> {
    await this.page.getByRole("textbox", { name: "Email" }).fill(email);
    await this.page.getByRole("textbox", { name: "Password" }).fill(password);
    await this.pressButton("Sign in");
    await expect(this.page.getByRole("tab", { name: "History" })).toBeVisible();
  }

  openTab(name: "Ride" | "Events" | "History" | "Profile"): Promise<void> {
    return this.page.getByRole("tab", { name, exact: true }).last().click();
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.page.getByRole("button", { name, exact: true }).click();
  }

  /** Presses a button of the topmost dialog or sheet. */
  pressDialogButton(name: string | RegExp): Promise<void> {
    return this.page.getByRole("dialog").last().getByRole("button", { name, exact: true }).click();
  }

  fillField(label: string, text: string): Promise<void> {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator("input:visible, textarea:visible"))
      .last()
      .fill(text);
  }

  /** Ignores the screens that the navigator keeps mounted beneath the current one. */
  expectText(text: string | RegExp): Promise<void> {
    return expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  setDeviceState(change: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate((value) => window.previewControls.setDeviceState(value), change);
  }

  setClock(epochMs: number): Promise<void> {
    return this.page.evaluate((value) => window.previewControls.setClock(value), epochMs);
  }

  /** Parks the phone at `position`. Null removes the GPS signal. */
  setPosition(position: LatLon | null): Promise<void> {
    return this.setDeviceState({ position: position && { lat: position.lat, lon: position.lon } });
  }

  /** Delivers `fixes` without delay, advances the clock by their duration, and parks at the last one. */
  replayFixes(fixes: Fix[]): Promise<void> {
    return this.page.evaluate((value) => window.previewControls.replayFixes(value, Infinity), fixes);
  }

  getActivity(): Promise<DeviceActivity> {
    return this.page.evaluate(() => window.previewControls.getActivity());
  }
}
