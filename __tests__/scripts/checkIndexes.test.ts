import { AggregateField } from 'firebase-admin/firestore';
import { checkIndexes } from '../../dev/backend/checkIndexes';
import { setUpIsolatedProject } from '../support/setUpIsolatedProject';
import { testBackend } from '../support/testBackend';

// The emulator accumulates index usage per project.
const indexedProject = setUpIsolatedProject();
const unindexedProject = setUpIsolatedProject();

function selectPayments({ connection }) {
  return connection.firestore.collection('payments').where('practiceId', '==', 'practice');
}

test('accepts a declared index and an equality-only query', async () => {
  await selectPayments(indexedProject).where('patientId', '==', 'patient').orderBy('effectiveAt', 'desc').get();
  await selectPayments(indexedProject).where('appointmentId', '==', 'appointment').get();

  await expect(checkIndexes(testBackend.ports.firestore, indexedProject.projectId)).resolves.toBeUndefined();
});

test('names each missing index', async () => {
  await selectPayments(unindexedProject).orderBy('effectiveAt').get();
  await selectPayments(unindexedProject).orderBy('updatedAt').get();
  await selectPayments(unindexedProject)
    .aggregate({ total: AggregateField.sum('amount') })
    .get();

  await expect(checkIndexes(testBackend.ports.firestore, unindexedProject.projectId)).rejects.toThrow(
    '  payments (COLLECTION): practiceId ASCENDING, amount ASCENDING\n' +
      '  payments (COLLECTION): practiceId ASCENDING, effectiveAt ASCENDING\n' +
      '  payments (COLLECTION): practiceId ASCENDING, updatedAt ASCENDING',
  );
});
