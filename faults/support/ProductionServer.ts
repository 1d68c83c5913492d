import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { waitUntil } from '../../integration/support/scenario';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const PROCESS_TIMEOUT_MS = 60_000;

export function runServerScript(scriptName, databaseUrl) {
  return promisify(execFile)('npm', ['run', scriptName], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
    timeout: PROCESS_TIMEOUT_MS,
  });
}

/** `node dist/main.js` in a child process. `url` is null while it is not running. */
export class ProductionServer {
  url = null;
  #logEntries = [];
  #child = null;
  #exit = null;

  /** With `fileSizeLimit`, in `ulimit -f` blocks, a larger write fails midway, as on a full disk. */
  constructor(
    public environment,
    public fileSizeLimit = 'unlimited',
  ) {}

  async start() {
    const shellCommand = `ulimit -f ${this.fileSizeLimit} && exec "$0" dist/main.js`;
    this.#child = spawn('/bin/sh', ['-c', shellCommand, process.execPath], {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: { ...this.environment, PORT: '0' },
    });
    this.#exit = once(this.#child, 'exit');
    this.#logEntries = [];
    this.#child.stderr.pipe(process.stderr);
    createInterface(this.#child.stdout).on('line', (line) => this.#logEntries.push(JSON.parse(line)));
    const { port } = await this.waitForLogEntry('Server started');
    this.url = `http://127.0.0.1:${port}`;
    return this;
  }

  async waitForLogEntry(message) {
    const findEntry = () => this.#logEntries.find(({ msg }) => msg === message);
    await waitUntil(() => findEntry() || this.#child.exitCode !== null, PROCESS_TIMEOUT_MS);
    if (!findEntry())
      throw new Error(`Exited before logging "${message}": ${JSON.stringify(this.#logEntries)}`);
    return findEntry();
  }

  sendSignal(signal) {
    this.#child.kill(signal);
  }

  /** Returns the exit code, which is null if the process did not handle `signal`. */
  async stop(signal) {
    this.url = null;
    this.sendSignal(signal);
    const [exitCode] = await this.#exit;
    return exitCode;
  }
}
