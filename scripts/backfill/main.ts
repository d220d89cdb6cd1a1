import { parseArgs } from 'node:util';
import { connectProject } from '../connectProject';
import { runScript } from '../runScript';
import { backfillDerivedFields } from './backfillDerivedFields';

runScript(async () => {
  const { values } = parseArgs({ options: { project: { type: 'string' } } });
  await backfillDerivedFields(connectProject(values.project), console.log);
});
