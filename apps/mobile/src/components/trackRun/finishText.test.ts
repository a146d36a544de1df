import { describe, expect, it } from "vitest";

import { CP1, CP2 } from "../../../../../test/memory/rallyFixture";
import { describeFinish, formatCheckpointCodes } from "./finishText";

describe("describeFinish", () => {
  it("warns that a track without a log is not completed", () => {
    expect(describeFinish("noCheckpointLogged", true)).toBe(
      "With no checkpoint logged, the track won't count as completed. Your ride will be saved.",
    );
  });

  it("warns before a ride is discarded", () => {
    expect(describeFinish("completed", false)).toContain("too short to save, and will be discarded");
  });
});

describe("formatCheckpointCodes", () => {
  it("names each checkpoint", () => {
    expect(formatCheckpointCodes([CP1, CP2])).toBe("CP1, CP2");
  });

  it("counts the checkpoints after the first 30", () => {
    const checkpoints = Array.from({ length: 500 }, (_, index) => ({ ...CP1, code: `CP${index + 1}` }));
    expect(formatCheckpointCodes(checkpoints)).toMatch(/CP29, CP30 and 470 more$/);
  });
});
