// OpenStreetMap tags are free text, so each parser returns `null` for a value that it cannot read.
import * as cell from '../tables/cells';

/** Reads `3`, `3S`, `3.5`, `3-4`, `3 stars` and `***` as 3. */
export function parseStars(tag = ''): number | null {
  const digit = /^[1-5](?!\d)/.exec(tag)?.[0];
  if (digit) return Number(digit);
  return /^[*★]{1,5}(?![*★])/.exec(tag)?.[0].length ?? null;
}

function isWebsite(link: string): boolean {
  if (!cell.link.safeParse(link).success) return false;
  // With a scheme prepended, `no` parses as a host and an email address as a user name and host.
  const { hostname, username } = new URL(link);
  return hostname.includes('.') && username === '';
}

/** Returns the first http(s) link in `tags`. A tag may omit the scheme or list several links. */
export function parseWebsite(tags: readonly (string | undefined)[]): string | null {
  const links = tags
    .flatMap((tag) => tag?.split(';') ?? [])
    .map((value) => value.trim())
    .map((value) => (/^https?:\/\//i.test(value) ? value : `https://${value}`));
  return links.find(isWebsite) ?? null;
}
