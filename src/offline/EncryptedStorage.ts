import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { AppError } from '@sorrel/domain';
import { Buffer } from 'buffer';
import type { Device } from '../platform/Device';
import { TaskQueue } from '../platform/TaskQueue';

type StorageDevice = Pick<Device, 'storage' | 'keyStore'>;

/** A stored value is this format version, then base64 of nonce, encrypted JSON and authentication tag. */
const FORMAT_PREFIX = '1:';

/** Stores JSON values under `prefix`, encrypted with the device's key. Operations run in call order. */
export class EncryptedStorage {
  private readonly operations = new TaskQueue();
  private isDestroyed = false;

  constructor(
    private readonly device: StorageDevice,
    private readonly prefix: string,
  ) {}

  /** Returns null when `name` has no value. Rejects with `storage_unreadable` when the value fails to decrypt. */
  read<Value>(name: string): Promise<Value | null> {
    return this.operations.run(async () => {
      try {
        const storedText = await this.device.storage.getItem(this.prefix + name);
        if (storedText === null) return null;
        const cipher = await this.createCipher(name);
        const plaintext = cipher.decrypt(Buffer.from(storedText.slice(FORMAT_PREFIX.length), 'base64'));
        return JSON.parse(Buffer.from(plaintext).toString()) as Value;
      } catch (error) {
        throw new AppError('storage_unreadable', `Failed to read "${name}": ${error}`);
      }
    });
  }

  /** Rejects with `storage_write_failed`, for example on a full disk. */
  write(name: string, value: unknown): Promise<void> {
    return this.operations.run(async () => {
      if (this.isDestroyed) return;
      try {
        const cipher = await this.createCipher(name);
        const ciphertext = cipher.encrypt(Buffer.from(JSON.stringify(value)));
        await this.device.storage.setItem(
          this.prefix + name,
          FORMAT_PREFIX + Buffer.from(ciphertext).toString('base64'),
        );
      } catch (error) {
        throw new AppError('storage_write_failed', `Failed to write "${name}": ${error}`);
      }
    });
  }

  remove(name: string): Promise<void> {
    return this.operations.run(() => this.device.storage.removeItem(this.prefix + name));
  }

  /** Returns the stored names that start with `namePrefix`. */
  async listNames(namePrefix: string): Promise<string[]> {
    const keys = await this.operations.run(() => this.device.storage.getAllKeys());
    return keys.filter((key) => key.startsWith(this.prefix + namePrefix)).map((key) => key.slice(this.prefix.length));
  }

  /** Removes every value and ignores later writes, such as one from a screen that saves as it unmounts. */
  async destroy(): Promise<void> {
    this.isDestroyed = true;
    for (const name of await this.listNames('')) await this.remove(name);
  }

  /** The storage key is the associated data, so a value copied under another user's key fails to decrypt. */
  private async createCipher(name: string) {
    const encryptionKey = await this.device.keyStore.getEncryptionKey();
    return managedNonce(xchacha20poly1305)(encryptionKey, Buffer.from(this.prefix + name));
  }
}
