/** Links come from strangers, so only http and https ones are ever kept or opened. */
export function isWebLink(url: string): boolean {
  return /^https?:\/\//i.test(url);
}
