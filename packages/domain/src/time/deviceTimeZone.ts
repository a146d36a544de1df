// Evaluated before the Intl.DateTimeFormat polyfill, which always reports UTC.
const reportedZone: string | undefined = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The phone's IANA time zone at launch, or UTC if the phone reports a bare offset such as "GMT+10". */
export const DEVICE_TIME_ZONE = reportedZone?.includes("/") ? reportedZone : "UTC";
