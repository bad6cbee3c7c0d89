import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import type {CodeFormat} from '@bonparat/contract';
import bwip from 'bwip-js';
import {
  type Barcode,
  loadBarcodeDecoder,
} from '../../src/recognition/barcode/decodeBarcodes';
import {readBarcode} from '../../src/recognition/barcode/readBarcode';
import {selectBarcode} from '../../src/recognition/barcode/selectBarcode';
import {decodePhoto} from '../../src/recognition/image/decodePhoto';
import {buildLine} from './support/textRows';

describe('readBarcode', () => {
  before(loadBarcodeDecoder);

  async function drawAndRead(bcid: string, text: string) {
    const png = await bwip.toBuffer({
      bcid,
      text,
      parse: true,
      scale: 4,
      padding: 30,
      backgroundcolor: 'ffffff',
    });
    return readBarcode(await decodePhoto(png), []);
  }

  for (const [codeFormat, bcid, code] of [
    ['code128', 'code128', '9812345678901234567'],
    ['ean13', 'ean13', '2846796001252'],
    ['ean13', 'ean13', '0212345678909'],
    ['itf', 'interleaved2of5', '874452203184519925'],
    ['qr', 'qrcode', 'PB|8979829373'],
    ['aztec', 'azteccode', '0074912498989713'],
  ]) {
    it(`decodes ${code} as ${codeFormat}`, async () => {
      const barcode = await drawAndRead(bcid, code);

      assert.deepEqual(
        [barcode?.code, barcode?.codeFormat],
        [code, codeFormat],
      );
    });
  }

  it('returns null for a binary payload', async () => {
    assert.equal(await drawAndRead('azteccode', '^255^254^000^129'), null);
  });
});

describe('selectBarcode', () => {
  const totalLine = buildLine('Summe 1,25', {width: 600});

  function buildBarcode(
    codeFormat: CodeFormat,
    code: string,
    overrides: Partial<Barcode> = {},
  ): Barcode {
    return {
      code,
      codeFormat,
      hasLeadingFnc1: false,
      center: {x: 0, y: 200},
      scanLineCount: 10,
      ...overrides,
    };
  }

  it('rejects an advertising link', () => {
    assert.equal(
      selectBarcode(
        [buildBarcode('qr', 'https://example.org/app')],
        [totalLine],
      ),
      null,
    );
  });

  it('rejects a product EAN beside the receipt', () => {
    const product = buildBarcode('ean13', '4012345678901', {
      center: {x: 700, y: 0},
    });

    assert.equal(selectBarcode([product], [totalLine]), null);
  });

  it('accepts a product EAN on the receipt', () => {
    const product = buildBarcode('ean13', '4012345678901');

    assert.equal(selectBarcode([product], [totalLine]), product);
  });

  it('prefers any other code to a product EAN', () => {
    const voucher = buildBarcode('qr', 'PB|8979829373');

    assert.equal(
      selectBarcode(
        [buildBarcode('ean13', '4012345678901'), voucher],
        [totalLine],
      ),
      voucher,
    );
  });

  it('rejects an ITF code that is only part of the printed digits', () => {
    assert.equal(
      selectBarcode(
        [buildBarcode('itf', '87445220318451')],
        [buildLine('874452203184519925')],
      ),
      null,
    );
  });

  it('rejects an unprinted EAN on which few scan lines agree', () => {
    assert.equal(
      selectBarcode(
        [buildBarcode('ean13', '2846796001252', {scanLineCount: 2})],
        [totalLine],
      ),
      null,
    );
  });
});
