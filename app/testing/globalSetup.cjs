const { execFile } = require('node:child_process');
const { once } = require('node:events');
const { writeFile } = require('node:fs/promises');
const { createServer } = require('node:http');
const path = require('node:path');
const { promisify } = require('node:util');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

/** What Metro gives a phone in place of global.css. */
async function compileStyles(rootDir) {
  const tailwind = [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'];
  const env = { ...process.env, NATIVEWIND_OS: 'ios', BROWSERSLIST: 'last 1 version' };
  const { stdout } = await promisify(execFile)(process.execPath, tailwind, { cwd: rootDir, env });
  return cssToReactNativeRuntime(stdout, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
}

/** Starts one real server for the whole run. Test files find it through the environment. */
module.exports = async ({ rootDir }) => {
  const { startTestServer } = await import('../../server/testing/startTestServer.js');
  const [server, styles] = await Promise.all([startTestServer(), compileStyles(rootDir)]);

  const serverConsole = createServer((request, reply) => reply.end(JSON.stringify(server.lines)));
  await once(serverConsole.listen(0, '127.0.0.1'), 'listening');

  process.env.TEST_SERVER_URL = server.url;
  process.env.TEST_CONSOLE_URL = `http://127.0.0.1:${serverConsole.address().port}`;
  process.env.TEST_STYLES = path.join(server.env.DATA_DIR, 'styles.json');
  await writeFile(process.env.TEST_STYLES, JSON.stringify(styles));

  globalThis.testServers = [server, serverConsole];
};
