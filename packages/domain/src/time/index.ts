// The only module that imports dayjs. Its timezone plugin reads Intl.DateTimeFormat, which gives wrong offsets on
// Hermes for iOS, so the polyfill replaces it on every platform.
import "./deviceTimeZone";
import "@formatjs/intl-datetimeformat/polyfill-force.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";
import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);
dayjs.extend(timezone);

export { DEVICE_TIME_ZONE } from "./deviceTimeZone";
export { dayjs };
