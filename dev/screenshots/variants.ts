import type { Language } from '@sorrel/domain';

export interface Variant {
  appearance: 'dark' | 'light';
  language: Language;
  locale: string;
  fontScale?: number;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } };

export const VARIANTS: Record<string, Variant> = {
  dark: { ...REGULAR_PHONE, appearance: 'dark', language: 'en', locale: 'en-GB' },
  light: { ...REGULAR_PHONE, appearance: 'light', language: 'es', locale: 'es-ES' },
  small: { ...SMALL_PHONE, appearance: 'light', language: 'pt', locale: 'pt-BR' },
  largeText: { ...REGULAR_PHONE, appearance: 'dark', language: 'en', locale: 'en-US', fontScale: 2 },
};
