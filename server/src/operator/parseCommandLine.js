import { parseArgs } from 'node:util';
import { z } from 'zod';
import { ConfigurationError } from '../settings.js';
import { OPERATOR_COMMANDS } from './commands.js';

function createUsageError(errorMessage, commandNames) {
  const usageLines = commandNames.map((name) => `  npm run operator -- ${name} ${OPERATOR_COMMANDS[name].usage}`);
  return new ConfigurationError([errorMessage, 'Usage:', ...usageLines].join('\n'));
}

/**
 * @param {string[]} commandLineArguments
 * @returns {{ command: import('./commands.js').OperatorCommand, options: object }}
 */
export function parseCommandLine([commandName = '', ...args]) {
  if (!Object.hasOwn(OPERATOR_COMMANDS, commandName)) {
    throw createUsageError(`Unknown command "${commandName}"`, Object.keys(OPERATOR_COMMANDS));
  }
  const command = OPERATOR_COMMANDS[commandName];
  const optionTypes = Object.fromEntries(Object.keys(command.options).map((name) => [name, { type: 'string' }]));
  try {
    return { command, options: z.object(command.options).parse(parseArgs({ args, options: optionTypes }).values) };
  } catch (error) {
    const errorMessages = error.issues?.map(({ path, message }) => `--${path[0]}: ${message}`) ?? [error.message];
    throw createUsageError(errorMessages.join('\n'), [commandName]);
  }
}
