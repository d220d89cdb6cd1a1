import { connectProject } from '../connectProject';
import { runScript } from '../runScript';
import { parseCommand } from './parseCommand';

runScript(async () => {
  const { projectId, runCommand } = parseCommand(process.argv.slice(2));
  console.log(await runCommand(connectProject(projectId)));
});
