import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { fromRoot } from './paths';

export interface IndexField {
  fieldPath: string;
  order?: 'ASCENDING' | 'DESCENDING';
  arrayConfig?: 'CONTAINS';
}

export interface CompositeIndex {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  fields: IndexField[];
}

export interface IndexFile {
  indexes: CompositeIndex[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (Omit<IndexField, 'fieldPath'> & { queryScope: string })[];
  }[];
}

function partsEndingIn(suffix: string): string[] {
  const names = readdirSync(fromRoot('firestore')).filter((name) => name.endsWith(suffix));
  return names.sort().map((name) => readFileSync(fromRoot('firestore', name), 'utf8'));
}

/** The rules language has no imports, so each feature's rules in firestore/ are joined into the one file it takes. */
export function joinedRules(): string {
  return [
    '// Made from firestore/*.rules by `npm run firestore:build`. Edit those, not this.',
    "rules_version = '2';",
    'service cloud.firestore {',
    '  match /databases/{database}/documents {',
    partsEndingIn('.rules')
      .join('\n')
      .trimEnd()
      .replace(/^(?=.)/gm, '    '),
    '  }',
    '}\n',
  ].join('\n');
}

export function joinedIndexes(): IndexFile {
  const parts = partsEndingIn('.indexes.json').map((text) => JSON.parse(text) as Partial<IndexFile>);
  return {
    indexes: parts.flatMap((part) => part.indexes ?? []),
    fieldOverrides: parts.flatMap((part) => part.fieldOverrides ?? []),
  };
}

export function writeFirestoreFiles(): void {
  writeFileSync(fromRoot('firestore.rules'), joinedRules());
  writeFileSync(fromRoot('firestore.indexes.json'), `${JSON.stringify(joinedIndexes(), null, 2)}\n`);
}
