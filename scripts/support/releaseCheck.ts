import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Marks of the emulators, the stand-ins and the test logins. Libraries mention localhost, but not on these ports. */
const DEV_TRACES = [
  /demo-wrenwire/,
  /(127\.0\.0\.1|localhost):(4400|5001|8080|8082|8083|9099)/,
  /oidc\.wrenwire/,
  /wrenwire\.example(?!\.com)/,
  /syncDevClock|WRENWIRE_STATE|EXPO_PUBLIC_DEV_HOST/,
  /Development sign-in|Maya Okafor|robin_staff/,
];

/** One line for each trace of dev/ in the files under a folder. */
export function devTracesIn(folder: string): string[] {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
  return files.flatMap((entry) => {
    const file = path.join(entry.parentPath, entry.name);
    const content = readFileSync(file, 'latin1');
    return DEV_TRACES.flatMap((trace) => trace.exec(content)?.[0] ?? []).map((found) => `${file} holds "${found}"`);
  });
}
