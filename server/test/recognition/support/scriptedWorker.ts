import workerpool from 'workerpool';

// The "photo" names the behavior; the result identifies the process.
workerpool.worker({
  recognizePhoto(photo: Buffer) {
    if (photo.toString() === 'block') {
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
    }
    if (photo.toString() === 'exit') {
      process.exit(1);
    }
    return {pid: process.pid, telemetryFlag: process.env.ORT_DISABLE_TELEMETRY};
  },
});
