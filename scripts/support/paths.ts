import path from 'node:path';

export function fromRoot(...parts: string[]): string {
  return path.join(__dirname, '..', '..', ...parts);
}
