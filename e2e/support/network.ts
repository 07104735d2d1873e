/** Lets a test cut or stall one phone's link to the server. The app itself still loads, as on a phone. */
export async function controlNetwork(context) {
  const openSockets = new Set();
  let mode = 'online';

  await context.routeWebSocket(/socket\.io/, socket => {
    if (mode === 'offline') return socket.close();
    socket.connectToServer();
    openSockets.add(socket);
  });

  const handlers = {
    offline: route => route.abort(),
    stalled: () => {},
    failing: route => route.fulfill({ status: 500, json: { code: 'INTERNAL_ERROR', params: {} } }),
  };

  /** `newMode` is 'online', 'offline', 'stalled' (requests never end) or 'failing' (they answer 500). */
  return async function setNetwork(newMode) {
    mode = newMode;
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    if (mode !== 'online') await context.route('**/api/**', handlers[mode]);
    if (mode !== 'offline') return;
    await Promise.all([...openSockets].map(socket => socket.close()));
    openSockets.clear();
  };
}
