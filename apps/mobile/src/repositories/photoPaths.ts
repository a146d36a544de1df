/** Holds every file of the account, and is erased with it. */
export function getAccountDirectory(accountId: string): string {
  return `accounts/${accountId}`;
}

export function getPhotoPath(accountId: string, mediaId: string): string {
  return `${getAccountDirectory(accountId)}/photos/${mediaId}.jpg`;
}
