import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createBrowserDevice } from '../device/createBrowserDevice';

const config = { defaultServerUrl: `${location.origin}/api`, allowsPlainHttp: true };

// A phone has its fonts before the first screen, and while offline.
await Promise.all([...document.fonts].map(font => font.load()));

createRoot(document.getElementById('root')!).render(
  <App device={createBrowserDevice()} config={config} />,
);
