import {rotateSize} from '../../src/domain/photoCrop';
import type {ImageService} from '../../src/services/ImageService';
import type {Size} from '../../src/types/geometry';
import {pickFile} from './pickFile';

function createCanvasContext({width, height}: Size): CanvasRenderingContext2D {
  return Object.assign(document.createElement('canvas'), {
    width,
    height,
  }).getContext('2d')!;
}

export async function drawImage(
  uri: string,
): Promise<CanvasRenderingContext2D> {
  const image = Object.assign(new Image(), {src: uri});
  await image.decode();
  const context = createCanvasContext(image);
  context.drawImage(image, 0, 0);
  return context;
}

export const imageStandIn: ImageService = {
  async pickImage() {
    const file = await pickFile('image/*');
    return file && URL.createObjectURL(file);
  },

  async normalizeImage(uri) {
    const {canvas} = await drawImage(uri);
    return {
      uri: canvas.toDataURL('image/jpeg'),
      width: canvas.width,
      height: canvas.height,
    };
  },

  async editImage(uri, {rotationDegrees, crop, outputSize}) {
    const {canvas: source} = await drawImage(uri);
    const rotatedSize = rotateSize(source, rotationDegrees);
    const context = createCanvasContext(outputSize);
    context.scale(
      outputSize.width / crop.width,
      outputSize.height / crop.height,
    );
    context.translate(
      rotatedSize.width / 2 - crop.x,
      rotatedSize.height / 2 - crop.y,
    );
    context.rotate((rotationDegrees * Math.PI) / 180);
    context.drawImage(source, -source.width / 2, -source.height / 2);
    return context.canvas.toDataURL('image/jpeg');
  },
};
