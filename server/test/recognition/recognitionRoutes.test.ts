import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import type {FastifyInstance, LightMyRequestResponse} from 'fastify';
import sharp from 'sharp';
import {HttpError} from '../../src/HttpError';
import {RecognitionPool} from '../../src/recognition/RecognitionPool';
import {buildTestApp} from '../support/testApp';
import {createBlankImage, readFixture} from './support/images';

const BANNER_RESULT = {
  amountCents: 300,
  issuedAt: '2024-05-03T07:00:21',
  storeName: 'Kaufland',
  itemCount: 12,
  code: '700350116831090016702748',
  codeFormat: 'code128',
  hasLeadingFnc1: true,
  confidence: 1,
};
const EMPTY_RESULT = {
  amountCents: null,
  issuedAt: null,
  storeName: null,
  itemCount: null,
  code: null,
  codeFormat: null,
  hasLeadingFnc1: false,
  confidence: 0,
};

describe('POST /recognize', () => {
  let app: FastifyInstance;

  before(async () => {
    ({app} = await buildTestApp({RATE_LIMIT_PER_MINUTE: '1000'}));
    // Waits for the models, so that loading them does not count against a test's request.
    await uploadPhoto(await createBlankImage(1, 1).jpeg().toBuffer());
  });
  after(() => app.close());

  function uploadPhoto(photo: Buffer, fieldName = 'photo') {
    const payload = new FormData();
    payload.set(fieldName, new Blob([photo]), 'receipt.jpg');
    return app.inject({method: 'POST', url: '/recognize', payload});
  }

  function assertError(
    response: LightMyRequestResponse,
    statusCode: number,
    code: string,
  ) {
    assert.deepEqual(
      [response.statusCode, response.json().code],
      [statusCode, code],
    );
  }

  it('reads a receipt with sections and crates', async () => {
    const response = await uploadPhoto(readFixture('sections'));

    assert.deepEqual(response.json(), {
      amountCents: 1195,
      issuedAt: '2025-06-14T19:25:40',
      storeName: 'PENNY',
      itemCount: 41,
      code: '705548873620792173558188',
      codeFormat: 'code128',
      hasLeadingFnc1: false,
      confidence: 1,
    });
  });

  it('reads a banner total and a code with a leading FNC1', async () => {
    const response = await uploadPhoto(readFixture('banner'));

    assert.deepEqual(response.json(), BANNER_RESULT);
  });

  it('reads the amount of a faded receipt in a shadow', async () => {
    const response = await uploadPhoto(readFixture('faded-sideways'));

    assert.equal(response.json().amountCents, 1285);
  });

  const VARIANTS: Record<string, (image: sharp.Sharp) => sharp.Sharp> = {
    'rotated by 90 degrees': image => image.rotate(90),
    'rotated by 180 degrees': image => image.rotate(180),
    'that its EXIF orientation mirrors': image =>
      image.flop().withMetadata({orientation: 2}),
    'in a gray PNG with alpha': image =>
      image.toColourspace('b-w').ensureAlpha().png(),
  };
  for (const [description, transformImage] of Object.entries(VARIANTS)) {
    it(`reads a photo ${description}`, async () => {
      const photo = await transformImage(
        sharp(readFixture('banner')),
      ).toBuffer();

      assert.deepEqual((await uploadPhoto(photo)).json(), BANNER_RESULT);
    });
  }

  for (const [width, height] of [
    [800, 600],
    [1, 1],
    [3, 9000],
  ]) {
    it(`returns nulls for a blank photo of ${width} x ${height} pixels`, async () => {
      const photo = await createBlankImage(width, height).jpeg().toBuffer();

      assert.deepEqual((await uploadPhoto(photo)).json(), EMPTY_RESULT);
    });
  }

  it('rejects a request without a body', async () => {
    assertError(
      await app.inject({method: 'POST', url: '/recognize'}),
      400,
      'photo_missing',
    );
  });

  it('rejects a file in another field', async () => {
    assertError(
      await uploadPhoto(readFixture('banner'), 'image'),
      400,
      'photo_missing',
    );
  });

  it('rejects a multipart body that ends early', async () => {
    const response = await app.inject({
      method: 'POST',
      url: '/recognize',
      headers: {'content-type': 'multipart/form-data; boundary=b'},
      payload:
        '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc',
    });

    assertError(response, 400, 'invalid_multipart');
  });

  it('rejects a file that is not an image', async () => {
    assertError(
      await uploadPhoto(Buffer.from('Summe 1,00')),
      415,
      'unsupported_image',
    );
  });

  it('rejects a truncated JPEG', async () => {
    assertError(
      await uploadPhoto(readFixture('banner').subarray(0, 50_000)),
      400,
      'image_corrupt',
    );
  });

  it('rejects a file over 10 MB', async () => {
    assertError(
      await uploadPhoto(Buffer.alloc(10 * 1024 * 1024 + 1)),
      413,
      'photo_too_large',
    );
  });

  it('rejects an image over 50 megapixels', async () => {
    const photo = await createBlankImage(7100, 7100)
      .jpeg({optimiseCoding: false})
      .toBuffer();

    assertError(await uploadPhoto(photo), 413, 'too_many_pixels');
  });

  it('sends Retry-After when the pool is overloaded', async context => {
    context.mock.method(
      RecognitionPool.prototype,
      'recognizePhoto',
      async () => {
        throw new HttpError(503, 'queue_full', 'recognition queue is full');
      },
    );

    const response = await uploadPhoto(readFixture('banner'));

    assert.deepEqual(
      [response.statusCode, response.headers['retry-after']],
      [503, '5'],
    );
  });
});
