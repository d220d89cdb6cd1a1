// Names relative to the app's private storage, for `Device.files`.
// They have no extension: `Image` and `PdfView` detect the format from the content, and clips are decoded from memory.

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

/** Holds a generated PDF while its preview is open. */
export function buildReportDirectory(userId: string): string {
  return buildDownloadName(userId, 'reports');
}

export function buildUploadDirectory(userId: string): string {
  return `${buildUserDirectory(userId)}/uploads`;
}

/** The name of a picked or recorded file until it is uploaded. Pass the file's media key as `fileName`. */
export function buildUploadName(userId: string, fileName: string): string {
  return `${buildUploadDirectory(userId)}/${fileName}`;
}
