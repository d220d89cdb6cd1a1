// Names relative to the app's private storage, for `Device.files`.

/** Deleted at sign-out. */
export function buildUserDirectory(userId: string): string {
  return userId;
}

/** Holds copies of server files. Also deleted when the session expires. */
export function buildDownloadDirectory(userId: string): string {
  return `${buildUserDirectory(userId)}/downloads`;
}

export function buildDownloadName(userId: string, fileName: string): string {
  return `${buildDownloadDirectory(userId)}/${fileName}`;
}

/** The name of a picked or recorded file until it is uploaded. */
export function buildUploadName(userId: string, fileName: string): string {
  return `${buildUserDirectory(userId)}/uploads/${fileName}`;
}
