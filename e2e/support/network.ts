/** Lets a test cut or stall one phone's link to the server. The app itself still loads, as on a phone. */
export async function controlNetwork(context) {
  const openSockets = new Set();
  const stalledRoutes = [];
  let mode = 'online';

  await context.routeWebSocket(/socket\.io/, socket => {
    if (mode === 'offline') return socket.close();
    socket.connectToServer();
    openSockets.add(socket);
  });

  const handlers = {
    online: route => route.continue(),
    offline: route => route.abort(),
    stalled: route => void stalledRoutes.push(route),
    failing: route => route.fulfill({ status: 500, json: { code: 'INTERNAL_ERROR', params: {} } }),
  };
  const handleRoute = route => handlers[mode](route);

  /**
   * `newMode` is 'online', 'offline', 'failing' (requests answer 500) or 'stalled' (requests wait
   * for the next mode).
   */
  return async function setNetwork(newMode) {
    const wasOnline = mode === 'online';
    mode = newMode;
    await Promise.allSettled(stalledRoutes.splice(0).map(handleRoute));
    if (mode === 'online') await context.unrouteAll({ behavior: 'ignoreErrors' });
    else if (wasOnline) await context.route('**/api/**', handleRoute);
    if (mode !== 'offline') return;
    await Promise.all([...openSockets].map(socket => socket.close()));
    openSockets.clear();
  };
}
