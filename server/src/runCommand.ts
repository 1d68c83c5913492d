import { ConfigurationError } from './configuration.ts';
import { createLogger } from './logger.ts';

function exitWithError(error: unknown): never {
  if (error instanceof ConfigurationError) console.error(error.message);
  else createLogger('error').fatal({ error }, 'Process failed');
  process.exit(1);
}

/** Runs an entry point. Replaces Node's crash output, which prints error properties with user data. */
export function runCommand(command: () => Promise<void>): void {
  process.on('uncaughtException', exitWithError);
  command().catch(exitWithError);
}
