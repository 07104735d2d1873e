jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Realtime behaviour is tested end to end. Here the socket never connects.
jest.mock('socket.io-client', () => ({
  io() {
    const socket = { connected: false };
    for (const method of ['on', 'off', 'emit', 'connect', 'disconnect', 'close'])
      socket[method] = () => socket;
    return socket;
  },
}));
