import path from 'node:path';
import firebaseConfig from '../../firebase.json';
import { runScript } from '../runScript';
import { ROOT_DIRECTORY, stageFunctions } from './stageFunctions';

runScript(async () => {
  await stageFunctions(path.join(ROOT_DIRECTORY, firebaseConfig.functions.source));
  console.log(`Staged the functions in ${firebaseConfig.functions.source}`);
});
