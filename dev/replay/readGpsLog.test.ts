import { describe, expect, it } from "vitest";

import { parseGpsLog } from "./readGpsLog";
import { replayFixes } from "./replayFixes";

const TIME_ELEMENT = "<time>2026-03-14T09:30:00Z</time>";
const EXPECTED_T = Date.UTC(2026, 2, 14, 9, 30);

function formatGpx(children: string, attributes = 'lat="-37.1" lon="146.4"'): string {
  return `<gpx xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>\n<trkpt ${attributes}>${children}</trkpt></trkseg></trk></gpx>`;
}

describe("GPX", () => {
  it("reads a track point and assumes an accuracy of 8 m", () => {
    expect(parseGpsLog(formatGpx(`<ele>612.5</ele>${TIME_ELEMENT}<speed>4.2</speed>`))).toEqual([
      { lat: -37.1, lon: 146.4, altM: 612.5, accuracyM: 8, speedMs: 4.2, t: EXPECTED_T },
    ]);
  });

  it("reads speed from an extension element", () => {
    const extensions = '<extensions><tpx:speed xmlns:tpx="urn:example">3</tpx:speed></extensions>';
    expect(parseGpsLog(formatGpx(TIME_ELEMENT + extensions))).toMatchObject([{ speedMs: 3, altM: null }]);
  });

  it.each(["2026-03-14T09:30:00", "2026-03-14T20:30:00.000+11:00"])("reads the time %s", (time) => {
    expect(parseGpsLog(formatGpx(`<time>${time}</time>`))).toMatchObject([{ t: EXPECTED_T }]);
  });
});

describe("JSON", () => {
  it("passes a fix that the recorder will reject", () => {
    const fix = { lat: 0, lon: 0, altM: null, accuracyM: -1, speedMs: null, t: 5 };
    expect(parseGpsLog(JSON.stringify({ fixes: [fix] }))).toEqual([fix]);
  });

  it("rides a cue sheet at 30 km/h", () => {
    const fixes = parseGpsLog('{"track": [[45, -123], [45.009, -123]], "instructions": []}');
    expect(fixes).toHaveLength(122);
    expect(replayFixes(fixes).distanceM).toBeCloseTo(1000.8, 0);
  });

  it("replays a log without fixes as an empty track", () => {
    expect(replayFixes(parseGpsLog('{"fixes": []}'))).toMatchObject({ distanceM: 0, pointCount: 0, uploadBytes: 0 });
  });
});

it.each([
  ["an empty file", "", "expected UTF-8 GPX"],
  ["GPX without a track", "<gpx></gpx>", "at least one <trkpt>"],
  ["truncated GPX", formatGpx(TIME_ELEMENT).slice(0, -20), "invalid XML: unexpected end of input"],
  ["a point without a time", formatGpx(""), "line 2: <time> must be a time"],
  [
    "a decimal comma",
    formatGpx(TIME_ELEMENT, 'lat="-37,1" lon="146.4"'),
    'line 2: lat must be a number such as 12.5, got "-37,1"',
  ],
  ["JSON without fixes", "{}", "fixes: "],
  ["a quoted number", '{"fixes": [{"lat": "1", "lon": 2, "accuracyM": 3, "t": 4}]}', "fixes[0].lat: "],
])("names the cause for %s", (_description, text, expectedMessage) => {
  expect(() => parseGpsLog(text)).toThrow(expectedMessage);
});
