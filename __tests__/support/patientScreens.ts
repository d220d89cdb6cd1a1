import { buildUserPrefix, USER_STORAGE_NAMES } from '../../src/constants/storageNames';
import { EncryptedStorage } from '../../src/offline/EncryptedStorage';
import { renderApp } from './renderApp';
import { pressButton, selectTab } from './userActions';

export async function renderPatientList(user, overrides = {}) {
  const app = await renderApp({ user, ...overrides });
  await selectTab('Patients');
  return app;
}

/** Opens the file of the patient that has the name of `DEFAULT_PATIENT`. */
export async function renderPatientFile(user, overrides = {}) {
  const app = await renderPatientList(user, overrides);
  await pressButton('Lucía Fernández');
  return app;
}

export async function selectMenuOption(name) {
  await pressButton('More options');
  await pressButton(name);
}

/** Returns the names of the queries about `patientId` whose results `user` has in the storage of `device`. */
export async function listStoredQueryNames(device, user, patientId) {
  const index = await new EncryptedStorage(device, buildUserPrefix(user.id)).read(USER_STORAGE_NAMES.cacheIndex);
  return index.entries.filter(({ key }) => key.patientId === patientId).map(({ key }) => key.name);
}
