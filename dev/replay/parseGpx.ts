import type { Fix } from "@gravelnote/domain/recording";
import { DOMParser, type Element } from "@xmldom/xmldom";
import { z } from "zod";

/** GPX has no accuracy in metres. */
const ASSUMED_ACCURACY_M = 8;
const TIME_ZONE_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

const timeSchema = z.iso.datetime({ offset: true, local: true });

/** Returns every track point of a GPX 1.0 or 1.1 document, across all tracks and segments. */
export function parseGpx(text: string): Fix[] {
  const trackPoints = Array.from(parseXml(text).getElementsByTagNameNS("*", "trkpt"));
  if (trackPoints.length === 0) throw new Error("expected a GPX track with at least one <trkpt>, found none");
  return trackPoints.map((trackPoint) => {
    const altitudeText = getChildText(trackPoint, "ele");
    const speedText = getChildText(trackPoint, "speed");
    return {
      lat: parseNumber(trackPoint, "lat", trackPoint.getAttribute("lat") ?? ""),
      lon: parseNumber(trackPoint, "lon", trackPoint.getAttribute("lon") ?? ""),
      altM: altitudeText === "" ? null : parseNumber(trackPoint, "<ele>", altitudeText),
      accuracyM: ASSUMED_ACCURACY_M,
      speedMs: speedText === "" ? null : parseNumber(trackPoint, "<speed>", speedText),
      t: parseTime(trackPoint),
    };
  });
}

function parseXml(text: string) {
  const problems: string[] = [];
  const parser = new DOMParser({ onError: (level, message) => level === "warning" || problems.push(message) });
  try {
    const document = parser.parseFromString(text.trimStart(), "text/xml");
    if (problems.length === 0) return document;
  } catch {
    // The parser reports a fatal error to onError before it throws.
  }
  throw new Error(`invalid XML: ${problems[0]}`);
}

/** Matches any namespace and depth: GPX 1.1 keeps speed in a vendor's extension element. */
function getChildText(trackPoint: Element, localName: string): string {
  return trackPoint.getElementsByTagNameNS("*", localName).item(0)?.textContent?.trim() ?? "";
}

function parseNumber(trackPoint: Element, fieldName: string, text: string): number {
  const value = Number(text);
  if (text.trim() === "" || !Number.isFinite(value)) {
    throw new Error(`line ${trackPoint.lineNumber}: ${fieldName} must be a number such as 12.5, got "${text}"`);
  }
  return value;
}

function parseTime(trackPoint: Element): number {
  const text = getChildText(trackPoint, "time");
  if (!timeSchema.safeParse(text).success) {
    throw new Error(`line ${trackPoint.lineNumber}: <time> must be a time such as 2026-03-14T09:30:00Z, got "${text}"`);
  }
  // GPX times are UTC, whereas Date.parse reads a time without a zone as local.
  return Date.parse(TIME_ZONE_PATTERN.test(text) ? text : `${text}Z`);
}
