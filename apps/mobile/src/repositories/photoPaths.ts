/** Holds every file of the account, and is erased with it. */
export function getAccountDirectory(accountId: string): string {
  return `accounts/${accountId}`;
}

export function getPhotoPath(accountId: string, mediaId: string): string {
  return `${getAccountDirectory(accountId)}/photos/${mediaId}.jpg`;
}

/** Holds the downloaded photos of one event, and is erased with the download. */
export function getEventDirectory(accountId: string, eventId: string): string {
  return `${getAccountDirectory(accountId)}/events/${eventId}`;
}

export function getEventPhotoPath(accountId: string, eventId: string, mediaId: string): string {
  return `${getEventDirectory(accountId, eventId)}/${mediaId}.jpg`;
}
