import fs from 'node:fs';

const [WIDTH, HEIGHT] = [1280, 960];
const QUARTER_MM = 24.26;
/** Off-center and a little turned, as a photo taken by hand is. */
const COIN = { x: 610, y: 450, radius: 190, tilt: 0.08 };
const PX_PER_MM = (2 * COIN.radius) / QUARTER_MM;
const [SIN, COS] = [Math.sin(COIN.tilt), Math.cos(COIN.tilt)];

export const PICTURE = { width: WIDTH, height: HEIGHT, coinMm: QUARTER_MM };

/** The pixel on the coin's axis that is `mm` above the floor of the groove. */
export function pixelAbove(mm) {
  const down = COIN.radius - mm * PX_PER_MM;
  return [COIN.x - down * SIN, COIN.y + down * COS];
}

function brightness(x, y, grooveMm) {
  const [dx, dy] = [x - COIN.x, y - COIN.y];
  const heightMm = (COIN.radius - (dy * COS - dx * SIN)) / PX_PER_MM;
  if (heightMm < grooveMm) return 42 + ((x * 7 + y * 13) % 9);
  const fromRim = COIN.radius - Math.hypot(dx, dy);
  if (fromRim >= 0) return fromRim < 12 ? 225 : 195;
  return 110;
}

/** Writes a grey still of a coin whose foot is hidden by the tread, for Chromium's fake camera. */
export function writeCoinVideo(file, grooveMm) {
  const frame = Buffer.alloc(WIDTH * HEIGHT * 1.5, 128);
  for (let y = 0; y < HEIGHT; y += 1) {
    for (let x = 0; x < WIDTH; x += 1) frame[y * WIDTH + x] = brightness(x, y, grooveMm);
  }
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  fs.writeFileSync(file, Buffer.concat([Buffer.from(header), frame]));
  return file;
}
