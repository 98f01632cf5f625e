import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PNG } from 'pngjs';
import QRCode from 'qrcode';

import { test as base } from './fixtures';

const FRAME_WIDTH = 960;
const FRAME_HEIGHT = 720;
/** The side of the centred square that an image is scaled to fit. */
const IMAGE_SIZE = 640;
/** Longer than two of expo-camera's scan intervals in a browser. */
const FRAME_DURATION_MS = 700;
const BACKGROUND_LUMA = 235;
const NEUTRAL_CHROMA = 128;

/** Returns one greyscale YUV 4:2:0 frame with the image at its centre. */
function encodeFrame(pngBuffer) {
  const pixelCount = FRAME_WIDTH * FRAME_HEIGHT;
  const planes = Buffer.alloc(pixelCount * 1.5, NEUTRAL_CHROMA).fill(BACKGROUND_LUMA, 0, pixelCount);
  const { width, height, data } = PNG.sync.read(pngBuffer);
  const scale = IMAGE_SIZE / Math.max(width, height);
  const left = Math.floor((FRAME_WIDTH - width * scale) / 2);
  const top = Math.floor((FRAME_HEIGHT - height * scale) / 2);
  for (let row = 0; row < Math.floor(height * scale); row += 1) {
    for (let column = 0; column < Math.floor(width * scale); column += 1) {
      const offset = 4 * (Math.floor(row / scale) * width + Math.floor(column / scale));
      planes[(top + row) * FRAME_WIDTH + left + column] =
        (data[offset] + data[offset + 1] + data[offset + 2]) / 3;
    }
  }
  return Buffer.concat([Buffer.from('FRAME\n'), planes]);
}

async function writeVideo(videoPath, pngBuffers) {
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F1000:${FRAME_DURATION_MS} Ip A1:1 C420jpeg\n`;
  // Renaming leaves the previous file intact for a camera that is still open.
  await writeFile(`${videoPath}.tmp`, [Buffer.from(header), ...pngBuffers.map(encodeFrame)]);
  await rename(`${videoPath}.tmp`, videoPath);
}

/** Returns a PNG of a QR code for each of `texts`. */
export function renderCodes(texts) {
  return Promise.all(texts.map((text) => QRCode.toBuffer(text, { errorCorrectionLevel: 'M', scale: 1 })));
}

/**
 * The `test` of ./fixtures, in a Chromium whose camera is fake and permitted.
 * `await camera.showImages(pngBuffers)` sets the images that it cycles through from the next time that it opens.
 */
export const test = base.extend({
  cameraVideoPath: [
    async ({ browserName }, runWorker) => {
      const directory = await mkdtemp(path.join(tmpdir(), `meniscus-${browserName}-camera-`));
      await runWorker(path.join(directory, 'camera.y4m'));
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    async ({ launchOptions, cameraVideoPath }, runWorker) => {
      await writeVideo(cameraVideoPath, [PNG.sync.write(new PNG({ width: 1, height: 1 }))]);
      await runWorker({
        ...launchOptions,
        args: [
          ...launchOptions.args,
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${cameraVideoPath}`,
        ],
      });
    },
    { scope: 'worker' },
  ],
  camera: async ({ context, cameraVideoPath }, runTest) => {
    await context.grantPermissions(['camera']);
    await runTest({ showImages: (pngBuffers) => writeVideo(cameraVideoPath, pngBuffers) });
  },
});

export { expect } from './fixtures';
