// Starts the API server, Metro and the browser preview. When one of them ends, all end.
import { existsSync } from 'node:fs';
import concurrently from 'concurrently';

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

const { result } = concurrently(
  [
    { name: 'server', command: 'tsx dev/main.ts', cwd: 'server' },
    { name: 'preview', command: 'vite --config dev/vite.config.mts' },
    { name: 'metro', command: 'react-native start --no-interactive' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['blue', 'green', 'magenta'] },
);
await result.catch(() => process.exit(1));
