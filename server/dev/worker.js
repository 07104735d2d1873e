// The worker thread entry when the server runs from TypeScript source. Node does not pass module
// hooks on to worker threads, so tsx is registered here.
import { register } from 'tsx/esm/api';

register();

export default (await import('../src/workers/main.ts')).default;
