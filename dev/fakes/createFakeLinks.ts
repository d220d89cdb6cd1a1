import { createLinks } from '../../src/platform/createLinks';
import type { Links } from '../../src/platform/Links';

export interface FakeLinks extends Links {
  openedUrls: string[];
}

export function createFakeLinks(): FakeLinks {
  const openedUrls: string[] = [];
  return { ...createLinks(async (url) => openedUrls.push(url)), openedUrls };
}
