import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { test as base } from './fixtures.js';
import { LAUNCH_OPTIONS } from './phone.js';

const FRAME = { width: 720, height: 960, fit: 'contain' };
const NO_COLOUR = Buffer.alloc((FRAME.width * FRAME.height) / 2, 128);

/** A looping grey video in y4m form, with each picture on view for a second. */
async function videoOf(pictures) {
  const parts = [`YUV4MPEG2 W${FRAME.width} H${FRAME.height} F5:1 Ip A1:1 C420jpeg\n`];
  for (const picture of pictures) {
    const brightness = await sharp(picture).resize(FRAME).greyscale().raw().toBuffer();
    for (let frame = 0; frame < 5; frame += 1) parts.push('FRAME\n', brightness, NO_COLOUR);
  }
  return parts;
}

export const test = base.extend({
  /** `await phoneLookingAt(pictures, options)` is a page whose camera sees those pictures. */
  async phoneLookingAt({ playwright, newDevice }, use, testInfo) {
    const browsers = [];
    await use(async (pictures, options) => {
      const video = testInfo.outputPath(`camera-${browsers.length}.y4m`);
      await mkdir(testInfo.outputDir, { recursive: true });
      await writeFile(video, await videoOf(pictures));
      const camera = [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-video-capture=${video}`,
      ];
      const args = [...LAUNCH_OPTIONS.args, ...camera];
      const browser = await playwright.chromium.launch({ ...LAUNCH_OPTIONS, args });
      browsers.push(browser);
      return newDevice({ browser, permissions: ['camera'], ...options });
    });
    await Promise.all(browsers.map((browser) => browser.close()));
  },
});
