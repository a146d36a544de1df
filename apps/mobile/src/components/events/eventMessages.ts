export const DOWNLOAD_NEEDED_MESSAGE = "Download needed — connect to get this roadbook";

const JOIN_REJECTION_MESSAGES: Partial<Record<string, string>> = {
  event_closed: "The event had ended before your entry reached the organiser.",
  event_cancelled: "The organiser cancelled the event before this reached them.",
  results_published: "The results were published before this reached the organiser.",
};

export function describeJoinRejection(code: string): string {
  return JOIN_REJECTION_MESSAGES[code] ?? "The event changed before this reached the organiser.";
}
