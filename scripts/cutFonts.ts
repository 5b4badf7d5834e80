// Cuts the web's fonts from the phones': Inter in parts, and only the icons that the source names.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

import allIcons from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import subsetFont from 'subset-font';

import { ICON_FONT, TEXT_FONTS } from '@/lib/theme/webFonts';

import { runMain } from './support/command';
import { fromRoot } from './support/paths';

/** The entries of a font's name table that hold its licence, which has to travel with every copy. */
const LICENCE_NAME_IDS = [13, 14];

/** Every quoted word that is an icon's name. One that only happens to be costs a few bytes. */
function namedIcons(): [name: string, codePoint: number][] {
  const source = ['app', 'components', 'lib']
    .flatMap((folder) =>
      readdirSync(fromRoot(folder), { recursive: true, encoding: 'utf8' })
        .filter((name) => /\.tsx?$/.test(name))
        .map((name) => readFileSync(fromRoot(folder, name), 'utf8')),
    )
    .join();
  const quoted = new Set(source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  return Object.entries(allIcons).filter(([name]) => quoted.has(name));
}

async function cut(source: string, codePoints: number[], path: string): Promise<void> {
  const font = await subsetFont(readFileSync(require.resolve(source)), String.fromCodePoint(...codePoints), {
    targetFormat: 'woff2',
    preserveNameIds: LICENCE_NAME_IDS,
  });
  writeFileSync(fromRoot('public', `.${path}`), font);
}

runMain(async () => {
  mkdirSync(fromRoot('public', 'fonts'), { recursive: true });
  for (const { family, ranges, path } of TEXT_FONTS) {
    const codePoints = ranges.flatMap(([from, to]) => Array.from({ length: to - from + 1 }, (_, step) => from + step));
    await cut(`@expo-google-fonts/inter/${family.replace('Inter_', '')}/${family}.ttf`, codePoints, path);
  }

  const icons = Object.fromEntries(namedIcons());
  await cut(
    '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
    Object.values(icons),
    ICON_FONT.path,
  );
  writeFileSync(fromRoot('lib', 'theme', 'icons.json'), `${JSON.stringify(icons, null, 2)}\n`);
});
