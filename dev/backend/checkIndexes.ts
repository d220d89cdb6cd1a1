import indexConfig from '../../firestore.indexes.json';
import { LOOPBACK_HOST, PROJECT_ID } from '../emulatorSettings';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

interface IndexUsage {
  reports?: { index: { name: string; queryScope: string; fields: IndexField[] } }[];
}

/** The fields that queries sort by, sum or filter by range. */
const ORDERED_FIELD_PATTERN = /^(amount|start|\w+(At|On|SortKey))$/;

/**
 * A query with only equality filters needs no composite index. The emulator reports one anyway, with ascending fields
 * in alphabetical order. An ordered query can have the same report, so `ORDERED_FIELD_PATTERN` distinguishes the two.
 */
function requiresCompositeIndex({ fields }: Index): boolean {
  if (fields.length < 2) return false;
  const fieldPaths = fields.map(({ fieldPath }) => fieldPath.replaceAll('`', ''));
  return (
    fields.some(({ order }) => order === 'DESCENDING') ||
    fieldPaths.join() !== fieldPaths.toSorted().join() ||
    fieldPaths.some((fieldPath) => ORDERED_FIELD_PATTERN.test(fieldPath))
  );
}

/** Field order is significant, so firestore.indexes.json lists equality fields alphabetically, as the emulator does. */
function formatIndex({ collectionGroup, queryScope, fields }: Index): string {
  const fieldTexts = fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${fieldTexts.join(', ')}`;
}

async function fetchUsedIndexes(firestorePort: number, projectId: string): Promise<Index[]> {
  const projectUrl = `http://${LOOPBACK_HOST}:${firestorePort}/emulator/v1/projects/${projectId}`;
  const response = await fetch(`${projectUrl}:indexUsage?database=projects/${projectId}/databases/(default)`);
  if (!response.ok) throw new Error(`The indexUsage request failed with status ${response.status}`);
  const { reports = [] } = (await response.json()) as IndexUsage;
  return reports.map(({ index }) => ({
    collectionGroup: index.name.replace(/^.*\/collectionGroups\/([^/]+)\/.*$/, '$1'),
    queryScope: index.queryScope,
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

/** Throws, naming each composite index that a query in `projectId` has used and firestore.indexes.json lacks. */
export async function checkIndexes(firestorePort: number, projectId = PROJECT_ID): Promise<void> {
  const declaredIndexes = indexConfig.indexes.map(formatIndex);
  const missingIndexes = (await fetchUsedIndexes(firestorePort, projectId))
    .filter(requiresCompositeIndex)
    .map(formatIndex)
    .filter((index) => !declaredIndexes.includes(index));
  if (missingIndexes.length === 0) return;
  throw new Error(['firestore.indexes.json lacks these indexes:', ...missingIndexes.sort()].join('\n  '));
}
