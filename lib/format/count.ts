/** "999", "1.2K", "12K", "3.4M". It rounds down, so that a count is never overstated. */
export function compactCount(count: number): string {
  if (count < 1e3) return String(count);
  const [size, unit] = count < 1e6 ? [1e3, 'K'] : [1e6, 'M'];
  return `${count < 10 * size ? Math.floor((count * 10) / size) / 10 : Math.floor(count / size)}${unit}`;
}

/** "1 like", "2 likes", "3 replies". */
export function counted(count: number, singular: string, plural = `${singular}s`): string {
  return `${compactCount(count)} ${count === 1 ? singular : plural}`;
}
