const WEB_SCHEME_PATTERN = /^https?:\/\//i;

/** Prefixes "https://" to an address that was typed without a web scheme. */
export function toWebUrl(address: string): string {
  return WEB_SCHEME_PATTERN.test(address) ? address : `https://${address}`;
}

/** "example.com" for "https://www.example.com/itm/1". */
export function formatWebHost(address: string): string {
  return address
    .replace(WEB_SCHEME_PATTERN, "")
    .replace(/^www\./i, "")
    .split(/[/?#]/)[0];
}
