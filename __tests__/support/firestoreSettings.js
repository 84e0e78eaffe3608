export const FIRESTORE_SETTINGS = {
  // xhr2 cannot stream a response. Detecting that takes twice the duration
  // of the handshake, which is many seconds while Jest compiles a page.
  experimentalForceLongPolling: true,
  // Under load, the emulator can hold a change until the poll times out.
  experimentalLongPollingOptions: {timeoutSeconds: 5},
};
