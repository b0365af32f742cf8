import { spawnSync } from 'node:child_process';

const port = process.env.PORT ?? '8081';
const baseUrl = `http://localhost:${port}`;

console.log(`Silvershelf preview. Use a phone-sized window, and one tab at a time.
  Your own data  ${baseUrl}/
  Demo data      ${baseUrl}/?scenario=demo
  3,000 rolls    ${baseUrl}/?scenario=large
`);

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', '--localhost', '--port', port],
  { stdio: 'inherit' },
);
process.exitCode = status ?? 0;
