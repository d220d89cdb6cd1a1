/** For a date that begins a line: Spanish and Portuguese write month and weekday names in lower case. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
