/** Each method returns false when no installed app can handle the link. */
export interface Links {
  callPhone(phoneNumber: string): Promise<boolean>;
  composeEmail(address: string): Promise<boolean>;
}
