const which = require('which');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function launchOptions(...args) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH.');
  return { executablePath, args };
}

/** For a browser whose camera plays a video file. */
const cameraOptions = (video, ...args) =>
  launchOptions(
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${video}`,
    ...args,
  );

module.exports = { launchOptions, cameraOptions };
