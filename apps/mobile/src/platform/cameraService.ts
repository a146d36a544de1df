import { MAX_PHOTO_SIDE_PX } from "@gravelnote/domain/limits";
import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import type { CameraService, PhotoResult } from "./deviceTypes";

const JPEG_QUALITY = 0.8;

// At quality 1 the picker skips its own compression, so a photo is encoded only once.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"], quality: 1 };

export function createCameraService(): CameraService {
  return { takePhoto, pickLibraryPhoto, recoverPendingPhoto };
}

async function takePhoto(): Promise<PhotoResult> {
  // Without this request iOS rejects the launch instead of prompting.
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: "denied" };
  try {
    return await convertPickerResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // Before Android 10 the launch also asks for the storage permission.
    if (isPermissionRejection(error)) return { status: "denied" };
    throw error;
  }
}

/** The system's photo picker needs no permission. */
async function pickLibraryPhoto(): Promise<PhotoResult> {
  return convertPickerResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
}

async function recoverPendingPhoto(): Promise<string | null> {
  const pendingResult = await ImagePicker.getPendingResultAsync();
  if (pendingResult === null || "code" in pendingResult) return null;
  const photo = await convertPickerResult(pendingResult);
  return photo.status === "picked" ? photo.uri : null;
}

function isPermissionRejection(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_USER_REJECTED_PERMISSIONS";
}

async function convertPickerResult({ assets }: ImagePicker.ImagePickerResult): Promise<PhotoResult> {
  const asset = assets?.[0];
  if (!asset) return { status: "cancelled" };
  const uri = await shrinkPhoto(asset.uri);
  deleteCachedOriginal(asset.uri);
  return { status: "picked", uri };
}

/** Returns the URI of a new JPEG in the cache directory. It has no EXIF data. */
async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: MAX_PHOTO_SIDE_PX, maxHeight: MAX_PHOTO_SIDE_PX });
  try {
    const image = await context.renderAsync();
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return saved.uri;
  } finally {
    context.release();
  }
}

/** The picker's full-size copy takes several megabytes. A failure to delete it must not lose the photo. */
function deleteCachedOriginal(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  try {
    new File(uri).delete();
  } catch (error) {
    console.warn("Deleting the picker's cached photo failed", error);
  }
}
