/** A formatted number and its unit, which `Figure` draws in different sizes. */
type Quantity = { value: string; unit: string };

/** Groups thousands with commas: "4,812.5". */
export function formatNumber(value: number, fractionDigits = 0): string {
  const [whole = "", fraction] = value.toFixed(fractionDigits).split(".");
  const groupedWhole = whole.replace(/\B(?=(\d{3})+$)/g, ",");
  return fraction ? `${groupedWhole}.${fraction}` : groupedWhole;
}

/** "1 ride", "3 rides". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

/** Kilometres with one decimal by default. */
export function getDistanceQuantity(distanceM: number, fractionDigits = 1): Quantity {
  return { value: formatNumber(distanceM / 1000, fractionDigits), unit: "km" };
}

/** For sums and route lengths: whole kilometres from 10 km up. */
export function getTotalDistanceQuantity(distanceM: number): Quantity {
  return getDistanceQuantity(distanceM, distanceM > 0 && distanceM < 9_950 ? 1 : 0);
}

/** For the distance to something: metres below 1 km. */
export function getProximityQuantity(distanceM: number): Quantity {
  return Math.round(distanceM) < 1000 ? getMetreQuantity(distanceM) : getDistanceQuantity(distanceM);
}

export function getMetreQuantity(lengthM: number): Quantity {
  return { value: formatNumber(Math.round(lengthM)), unit: "m" };
}

export function getSpeedQuantity(speedMs: number | null): Quantity {
  return { value: speedMs === null ? "–" : formatNumber(speedMs * 3.6), unit: "km/h" };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** "3:41 h", "41 min" below an hour, "20 s" below a minute. */
export function getDurationQuantity(durationS: number): Quantity {
  const minutes = Math.floor(durationS / 60);
  if (minutes < 1) return { value: String(Math.floor(durationS)), unit: "s" };
  if (minutes < 60) return { value: String(minutes), unit: "min" };
  return { value: `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`, unit: "h" };
}

/** A running clock: "1:06:24". */
export function formatElapsedTime(durationS: number): string {
  const seconds = Math.max(0, Math.floor(durationS));
  return `${Math.floor(seconds / 3600)}:${padTwoDigits(Math.floor(seconds / 60) % 60)}:${padTwoDigits(seconds % 60)}`;
}

/** "84 MB", or "320 kB" below 1 MB. */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000 ? `${kilobytes} kB` : `${formatNumber(kilobytes / 1000)} MB`;
}
