import {readFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

export function readFixture(name: string) {
  return readFileSync(
    path.join(__dirname, `../fixtures/generated-${name}.jpg`),
  );
}

export function createBlankImage(width: number, height: number) {
  return sharp({create: {width, height, channels: 3, background: 'white'}});
}
