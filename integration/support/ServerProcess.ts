import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

export function runServerCommand(scriptPath, databaseUrl) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', scriptPath], {
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: databaseUrl },
  });
}

/** The production entry point in a child process. `url` is null while it is not running. */
export class ServerProcess {
  url = null;
  #child = null;
  #filesDirectory = null;

  constructor(public databaseUrl) {}

  async start() {
    this.#filesDirectory = await mkdtemp(path.join(tmpdir(), 'tendfold-files-'));
    this.#child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        DATABASE_URL: this.databaseUrl,
        PORT: '0',
        PUBLIC_URL: 'https://api.tendfold.test',
        // These tests send no mail.
        SMTP_URL: 'smtp://mail.tendfold.test',
        MAIL_FROM: 'hello@tendfold.test',
        FILES_DIRECTORY: this.#filesDirectory,
      },
    });
    const port = await new Promise((resolve, reject) => {
      this.#child.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
      createInterface(this.#child.stdout).on('line', (line) => {
        if (line.includes('Server started')) resolve(JSON.parse(line).port);
      });
    });
    this.url = `http://127.0.0.1:${port}`;
    return this;
  }

  /** Ends the process as a crash would, with requests and transactions in progress. */
  async kill() {
    this.url = null;
    if (this.#child.kill('SIGKILL')) await once(this.#child, 'exit');
    await rm(this.#filesDirectory, { recursive: true, force: true });
  }
}
