import type { CameraService, PhotoResult } from "@gravelnote/mobile/src/platform/deviceTypes";

import type { DeviceStore } from "./deviceStore";

const WIDTH = 1200;
const HEIGHT = 900;
const LAYER_PATHS = [
  "M0 0H1200V900H0Z",
  "M0 470L240 290L430 440L680 210L930 430L1200 300V900H0Z",
  "M0 620Q300 470 600 560T1200 520V900H0Z",
  "M380 900Q720 720 590 560Q960 680 860 900Z",
];
const PALETTES = [
  ["#BBD4E6", "#7F97A6", "#5C7355", "#D9B98C"],
  ["#F4CFA0", "#B0876C", "#7C6C45", "#E0BE8E"],
  ["#D5DEE3", "#8A9A8E", "#46604A", "#B99B74"],
];

async function drawLandscape(photoIndex: number): Promise<string> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("OffscreenCanvas has no 2d context");
  PALETTES[photoIndex % PALETTES.length]?.forEach((color, layerIndex) => {
    context.fillStyle = color;
    context.fill(new Path2D(LAYER_PATHS[layerIndex]));
  });
  return URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg" }));
}

/** Returns a drawn landscape for every photo. */
export function createSampleCamera(device: DeviceStore): CameraService {
  let photoCount = 0;

  async function takePhoto(): Promise<PhotoResult> {
    if (!device.getState().isCameraAllowed) return { status: "denied" };
    return { status: "picked", uri: await drawLandscape(photoCount++) };
  }

  return { takePhoto, pickLibraryPhoto: takePhoto, recoverPendingPhoto: async () => null };
}
