import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE_MS } from '@sorrel/domain';
import type { ServerContext } from '../core/context';

const TOKEN_TTL_MS = 5 * MINUTE_MS;

interface MediaTokenClaims {
  key: string;
  generation: string;
}

function signToken(context: ServerContext, { key, generation }: MediaTokenClaims, expiresAt: number): string {
  const payload = `${key}.${generation}.${expiresAt}`;
  // The prefix separates these signatures from other uses of the signing key.
  const signature = createHmac('sha256', context.getSigningKey()).update(`media-url:${payload}`).digest('base64url');
  return `${payload}.${signature}`;
}

/** Returns a URL-safe token of the form `{key}.{generation}.{expiresAt}.{signature}`. */
export function createMediaToken(context: ServerContext, claims: MediaTokenClaims): string {
  return signToken(context, claims, context.clock.getNow() + TOKEN_TTL_MS);
}

/** Returns the claims of `token`, or null when its signature is invalid or it has expired. */
export function verifyMediaToken(context: ServerContext, token: string): MediaTokenClaims | null {
  const [key = '', generation = '', expiresAtText] = token.split('.');
  const expiresAt = Number(expiresAtText);
  const actual = Buffer.from(token);
  const expected = Buffer.from(signToken(context, { key, generation }, expiresAt));
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  return isAuthentic && context.clock.getNow() < expiresAt ? { key, generation } : null;
}
