export interface Sharing {
  /**
   * Opens the system share sheet for the PDF `name` in `FileStorage`. The recipient sees a file name derived from
   * `title`. Dismissing the sheet is not an error.
   */
  sharePdf(name: string, title: string): Promise<void>;
}
