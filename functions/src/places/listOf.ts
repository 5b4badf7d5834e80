/** The entries of a comma-separated list in a data file. */
export function listOf(list: string): string[] {
  return list
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean);
}
