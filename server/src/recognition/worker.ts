import workerpool from 'workerpool';
import {loadBarcodeDecoder} from './barcode/decodeBarcodes';
import {recognizeReceipt} from './recognizeReceipt';
import {loadTextModels} from './text/models';

/** The entry of a pool process, and the only importer of ONNX Runtime. */
async function startWorker(): Promise<void> {
  const [models] = await Promise.all([loadTextModels(), loadBarcodeDecoder()]);
  workerpool.worker({
    recognizePhoto: (photo: Buffer, deadline: number) =>
      recognizeReceipt(models, photo, deadline),
  });
}

startWorker();
