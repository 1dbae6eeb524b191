/** The system share sheet. Neither method reports whether the user cancelled. */
export interface Sharing {
  shareFile(uri: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
