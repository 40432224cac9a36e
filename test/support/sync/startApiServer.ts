import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export type ApiServer = Awaited<ReturnType<typeof startApiServer>>;

/** Starts the real API on a free loopback port, with a database and a media directory of its own. */
export async function startApiServer() {
  const python = execFileSync('poetry', ['-C', 'server', 'env', 'info', '--executable'], {
    encoding: 'utf8',
  });
  const child = spawn(python.trim(), ['dev/server/run.py', '--temporary'], {
    env: { ...process.env, API_HOST: '127.0.0.1', API_PORT: '' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const unreadLines: string[] = [];
  const output = createInterface({ input: child.stdout }).on('line', (line) => unreadLines.push(line));
  const exit = once(child, 'close');

  /** Consumes the first output line that starts with `prefix`, and returns the rest of it. */
  async function readLine(prefix: string) {
    for (;;) {
      const index = unreadLines.findIndex((line) => line.startsWith(prefix));
      if (index >= 0) return unreadLines.splice(index, 1)[0].slice(prefix.length);
      if (child.exitCode !== null)
        throw new Error(`The API exited before "${prefix}": ${unreadLines.join('\n')}`);
      await Promise.race([once(output, 'line'), exit]);
    }
  }

  return {
    serverUrl: await readLine('API listening on '),
    getCode: (email: string) => readLine(`Mail to ${email}: Your Volvelle code is `),
    /** Purges as if 31 days had passed. */
    async runPurge() {
      child.kill('SIGUSR1');
      await readLine('Purge finished');
    },
    async stop() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}
