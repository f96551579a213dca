import { once } from 'node:events';

/** SIGTERM lets the server drop its temporary databases. */
export default async function stopServer(): Promise<void> {
  if (globalThis.serverProcess.kill('SIGTERM')) {
    await once(globalThis.serverProcess, 'exit');
  }
}
