import { PORTS } from '@/dev/addresses';
import { type CompositeIndex, type IndexField, type IndexFile, joinedIndexes } from '@/scripts/support/firestoreFiles';

interface UsageReport {
  index: Pick<CompositeIndex, 'queryScope' | 'fields'> & { name: string };
}

export function emulatorUrl(path: string): string {
  return `http://127.0.0.1:${PORTS.firestore}/emulator/v1/projects/${path}`;
}

/** An index as firestore.indexes.json has it: without the id, when that runs the way of the last field. */
function asDeclared({ index: { name, queryScope, fields } }: UsageReport): CompositeIndex {
  const impliedOrder = fields.at(-2)?.order ?? 'ASCENDING';
  return {
    collectionGroup: name.split('/').at(-3) ?? '',
    queryScope,
    fields: fields.filter(({ fieldPath, order }) => fieldPath !== '__name__' || order !== impliedOrder),
  };
}

function keyOf({
  collectionGroup,
  queryScope,
  fields,
}: {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}): string {
  return [
    collectionGroup,
    queryScope,
    ...fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath}:${order ?? arrayConfig}`),
  ].join(' ');
}

function declaredKeys({ indexes, fieldOverrides }: IndexFile): Set<string> {
  const singleField = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: kinds }) =>
    kinds.map(({ queryScope, ...kind }) => ({ collectionGroup, queryScope, fields: [{ fieldPath, ...kind }] })),
  );
  return new Set([...indexes, ...singleField].map(keyOf));
}

/** Equality filters on the keys of one map, which Firestore serves by merging the map's single-field indexes. */
function isMapMerge({ collectionGroup, fields }: CompositeIndex, { fieldOverrides }: IndexFile): boolean {
  return fieldOverrides.some(
    (map) =>
      map.collectionGroup === collectionGroup &&
      map.indexes.some(({ order }) => order === 'ASCENDING') &&
      fields.every(({ fieldPath, order }) => order === 'ASCENDING' && fieldPath.startsWith(`${map.fieldPath}.`)),
  );
}

/**
 * The indexes that a project's queries have needed and that are not declared, as JSON to paste. The emulator enforces
 * none, but reports them. Its report doesn't tell equality from ascending order, so both must be declared.
 */
export async function missingIndexes(projectId: string): Promise<string[]> {
  const response = await fetch(
    emulatorUrl(`${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`),
  );
  if (!response.ok) throw new Error(`The emulator's index report answered ${response.status}.`);
  const { reports = [] } = (await response.json()) as { reports?: UsageReport[] };
  const file = joinedIndexes();
  const declared = declaredKeys(file);
  return reports
    .map(asDeclared)
    .filter((index) => !declared.has(keyOf(index)) && !isMapMerge(index, file))
    .map((index) => JSON.stringify(index));
}
