import { parseArgs } from 'node:util';
import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';
import type { ProjectConnection } from '../connectProject';
import { addMember, createPractice, removeMember, updateMember } from './commands';
import {
  addMemberSchema,
  createPracticeSchema,
  OPTION_DESCRIPTIONS,
  removeMemberSchema,
  updateMemberSchema,
} from './optionSchemas';

type OptionValues = Record<string, string | undefined>;

/** Resolves to a description of the change. */
type CommandRunner = (connection: ProjectConnection) => Promise<string>;

const USAGE = [
  'Usage: npm run admin -- COMMAND --project PROJECT_ID OPTIONS',
  '',
  '  create-practice  --name --timezone --currency --email [--display-name]',
  '  add-member       --practice --email --role [--permissions] [--display-name]',
  '  update-member    --practice --email [--role] [--permissions]',
  '  remove-member    --practice --email',
  '',
  ...Object.entries(OPTION_DESCRIPTIONS).map(([name, description]) => `  --${name.padEnd(15)}${description}`),
].join('\n');

function validateOptions<Schema extends AnyObjectSchema>(schema: Schema, values: OptionValues): InferType<Schema> {
  const unknownName = Object.keys(values).find((name) => !(name in schema.fields));
  if (unknownName) throw new Error(`--${unknownName} is not an option of this command`);
  try {
    return schema.validateSync(values);
  } catch (error) {
    if (!ValidationError.isError(error) || !error.path) throw error;
    const name = error.path.replace(/\[\d+\]$/, '');
    throw new Error(`--${name} must be ${OPTION_DESCRIPTIONS[name]}; received "${values[name] ?? ''}"`, {
      cause: error,
    });
  }
}

function defineCommand<Schema extends AnyObjectSchema>(
  schema: Schema,
  handler: (connection: ProjectConnection, options: InferType<Schema>) => Promise<string>,
) {
  return (values: OptionValues): CommandRunner => {
    const options = validateOptions(schema, values);
    return (connection) => handler(connection, options);
  };
}

const COMMANDS = new Map([
  ['create-practice', defineCommand(createPracticeSchema, createPractice)],
  ['add-member', defineCommand(addMemberSchema, addMember)],
  ['update-member', defineCommand(updateMemberSchema, updateMember)],
  ['remove-member', defineCommand(removeMemberSchema, removeMember)],
]);

/** Validates the command-line arguments `args`. Makes no request. */
export function parseCommand(args: string[]): { projectId: string | undefined; runCommand: CommandRunner } {
  const options = Object.fromEntries(
    Object.keys(OPTION_DESCRIPTIONS).map((name) => [name, { type: 'string' as const }]),
  );
  const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
  const [commandName = '', extraArgument] = positionals;
  const bindOptions = COMMANDS.get(commandName);
  if (!bindOptions) throw new Error(USAGE);
  if (extraArgument) throw new Error(`Unexpected argument "${extraArgument}". Quote a value that contains spaces.`);

  const { project: projectId, ...commandValues } = values;
  return { projectId, runCommand: bindOptions(commandValues) };
}
