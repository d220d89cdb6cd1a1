import type { Links } from './Links';

/** `openUrl` rejects when no installed app can handle the URL. */
export function createLinks(openUrl: (url: string) => Promise<unknown>): Links {
  function tryOpenUrl(url: string): Promise<boolean> {
    return openUrl(url).then(
      () => true,
      () => false,
    );
  }

  return {
    callPhone: (phoneNumber) => tryOpenUrl(`tel:${toDialString(phoneNumber)}`),
    composeEmail: (address) => tryOpenUrl(`mailto:${address.trim().split('@').map(encodeURIComponent).join('@')}`),
  };
}

function toDialString(phoneNumber: string): string {
  return (
    phoneNumber
      // The trunk prefix in `+44 (0)20 …` is not dialed after a country code.
      .replace(/(\+\d+\s*)\(0\)/, '$1')
      // The digits of an extension, as in `… ext. 12`, are not part of the number.
      .replace(/(\d)[\s,;(]*[a-z#].*$/i, '$1')
      .replace(/[^\d+]/g, '')
  );
}
