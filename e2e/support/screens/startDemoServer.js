import {fork} from 'node:child_process';
import {once} from 'node:events';

/** Starts the real server with the demo company in a child process, on a temporary database. */
export async function startDemoServer() {
  const child = fork(require.resolve('./demoServerProcess.js'));
  const exit = once(child, 'exit');
  const createExitError = ([exitCode]) =>
    new Error(`The demo server exited with code ${exitCode}`);

  async function waitForMessage() {
    const [message] = await Promise.race([
      once(child, 'message'),
      exit.then(result => Promise.reject(createExitError(result))),
    ]);
    return message;
  }

  const {url, managerToken, ...demo} = await waitForMessage();
  return {
    url,
    demo,

    /** Resolves with the code of the next sign-in mail. Call it before requesting the code. */
    waitForCode: async () => (await waitForMessage()).code,

    async getResource(path) {
      const response = await fetch(`${url}/api${path}`, {
        headers: {authorization: `Bearer ${managerToken}`},
      });
      return response.json();
    },

    /** Rejects when the backend's closing checks fail. */
    async close() {
      child.disconnect();
      const result = await exit;
      if (result[0] !== 0) {
        throw createExitError(result);
      }
    },
  };
}
