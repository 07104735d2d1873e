/** Records its inputs, and rejects while `failure` is set. */
export function createFakeSummariser() {
  const summariser = {
    method: 'language_model',
    maximumPendingCount: 2,
    inputs: [],
    failure: null,
    async summarise(input) {
      summariser.inputs.push(input);
      if (summariser.failure) throw summariser.failure;
      return [`Summary ${summariser.inputs.length}`];
    },
    reset() {
      summariser.inputs = [];
      summariser.failure = null;
    },
  };
  return summariser;
}
