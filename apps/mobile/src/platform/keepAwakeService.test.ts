import { createKeepAwakeService } from "./keepAwakeService";

const mockActiveTags = new Set<string>();

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async (tag: string) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}));

beforeEach(() => mockActiveTags.clear());

test("lets the screen sleep once the lock is released", () => {
  const releaseLock = createKeepAwakeService().acquireLock("navigator");
  releaseLock();
  expect(mockActiveTags.size).toBe(0);
});

test("keeps the screen on while another lock with the same tag is held", () => {
  const keepAwake = createKeepAwakeService();
  const releaseFirstLock = keepAwake.acquireLock("navigator");
  keepAwake.acquireLock("navigator");
  releaseFirstLock();
  expect(mockActiveTags.size).toBe(1);
});
