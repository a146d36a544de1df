import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { createCameraService } from "./cameraService";

const mockImage = { saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { renderAsync: async () => mockImage, release: jest.fn() };
const mockDeleteFile = jest.fn();

jest.mock("expo-file-system", () => ({
  Paths: { cache: { uri: "file:///cache/" } },
  File: jest.fn(() => ({ delete: mockDeleteFile })),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
}));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const picker = jest.mocked(ImagePicker);
const camera = createCameraService();
const ORIGINAL_URI = "file:///cache/original.heic";
const SHRUNK_URI = "file:///cache/shrunk.jpg";
const CANCELLED = { canceled: true, assets: null } as const;

function createPickerResult(uri = ORIGINAL_URI): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: [{ uri, width: 4032, height: 3024 }] };
}

function setCameraPermission(granted: boolean): void {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted } as ImagePicker.CameraPermissionResponse);
}

beforeEach(() => {
  jest.clearAllMocks();
  setCameraPermission(true);
  picker.launchCameraAsync.mockResolvedValue(createPickerResult());
  mockImage.saveAsync.mockResolvedValue({ uri: SHRUNK_URI });
});

test("returns the photo as a JPEG of at most 1,600 px a side", async () => {
  expect(await camera.takePhoto()).toEqual({ status: "picked", uri: SHRUNK_URI });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(ORIGINAL_URI, { maxWidth: 1600, maxHeight: 1600 });
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
});

test("does not launch the camera without permission", async () => {
  setCameraPermission(false);
  expect(await camera.takePhoto()).toEqual({ status: "denied" });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test("reports a permission that is refused during the launch as denied", async () => {
  picker.launchCameraAsync.mockRejectedValue(Object.assign(new Error(), { code: "ERR_USER_REJECTED_PERMISSIONS" }));
  expect(await camera.takePhoto()).toEqual({ status: "denied" });
});

test("reports a cancelled capture", async () => {
  picker.launchCameraAsync.mockResolvedValue(CANCELLED);
  expect(await camera.takePhoto()).toEqual({ status: "cancelled" });
});

test("releases the native image when saving fails", async () => {
  mockImage.saveAsync.mockRejectedValue(new Error("No space left on device"));
  await expect(camera.takePhoto()).rejects.toThrow("No space left");
  expect(mockImage.release).toHaveBeenCalledTimes(1);
  expect(mockContext.release).toHaveBeenCalledTimes(1);
});

test("deletes the full-size copy in the cache", async () => {
  await camera.takePhoto();
  expect(File).toHaveBeenCalledWith(ORIGINAL_URI);
  expect(mockDeleteFile).toHaveBeenCalledTimes(1);
});

test("never deletes an original outside the cache", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult("content://media/images/7"));
  expect(await camera.pickLibraryPhoto()).toEqual({ status: "picked", uri: SHRUNK_URI });
  expect(mockDeleteFile).not.toHaveBeenCalled();
});

test("recovers and shrinks a photo taken while Android destroyed the activity", async () => {
  picker.getPendingResultAsync.mockResolvedValue(createPickerResult());
  expect(await camera.recoverPendingPhoto()).toBe(SHRUNK_URI);
});

test.each([null, CANCELLED, { code: "ERR_FAILED", message: "Failed" }])("recovers nothing from %j", async (result) => {
  picker.getPendingResultAsync.mockResolvedValue(result);
  expect(await camera.recoverPendingPhoto()).toBeNull();
});
