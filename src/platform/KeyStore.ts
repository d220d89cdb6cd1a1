/** The iOS Keychain or the Android Keystore. */
export interface KeyStore {
  /** Returns the 32-byte storage encryption key, generating and storing it on the first call after installation. */
  getEncryptionKey(): Promise<Uint8Array>;
}
