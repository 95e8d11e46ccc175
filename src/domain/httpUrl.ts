export function isHttpUrl(url: string): boolean {
  return /^https?:\/\/\S+$/i.test(url);
}
