import axios from 'axios';

import {createRecognitionClient} from '../../../src/services/http/recognitionClient';
import {buildRecognitionResult} from '../../fakes/fakeRecognition';

const PHOTO_URI = 'file:///photos/a.jpg';
const sendRequest = jest.fn();

function recognizePhoto(
  baseUrl = 'https://backend.test',
  signal = new AbortController().signal,
) {
  return createRecognitionClient(baseUrl).recognizePhoto(PHOTO_URI, signal);
}

beforeEach(() => {
  axios.defaults.adapter = sendRequest
    .mockReset()
    .mockResolvedValue({status: 200, data: buildRecognitionResult()});
});

it('posts the photo as the multipart field "photo"', async () => {
  await recognizePhoto();

  const [request] = sendRequest.mock.lastCall;
  expect(request).toMatchObject({
    method: 'post',
    baseURL: 'https://backend.test',
    url: '/recognize',
  });
  expect(request.data.getParts()).toMatchObject([
    {fieldName: 'photo', uri: PHOTO_URI, type: 'image/jpeg'},
  ]);
});

it('passes the abort signal and a timeout of 20 seconds', async () => {
  const {signal} = new AbortController();

  await recognizePhoto(undefined, signal);

  expect(sendRequest.mock.lastCall[0]).toMatchObject({timeout: 20_000, signal});
});

it('reads a missing hasLeadingFnc1 as false', async () => {
  sendRequest.mockResolvedValue({
    status: 200,
    data: buildRecognitionResult({hasLeadingFnc1: undefined}),
  });

  await expect(recognizePhoto()).resolves.toMatchObject({
    hasLeadingFnc1: false,
  });
});

it.each([
  [
    'status 503',
    {status: 503, data: {code: 'queueFull', message: 'queue is full'}},
  ],
  ['an HTML page', {status: 200, data: '<html>Wi-Fi login</html>'}],
  [
    'a field of the wrong type',
    {status: 200, data: buildRecognitionResult({amountCents: '1,25'})},
  ],
])('rejects %s as a bad response', async (_description, response) => {
  sendRequest.mockResolvedValue(response);

  await expect(recognizePhoto()).rejects.toMatchObject({reason: 'badResponse'});
});

it('rejects a timeout as unreachable', async () => {
  sendRequest.mockRejectedValue(new Error('timeout of 20000ms exceeded'));

  await expect(recognizePhoto()).rejects.toMatchObject({reason: 'unreachable'});
});

it('rejects without a base URL', async () => {
  await expect(recognizePhoto(null)).rejects.toMatchObject({
    reason: 'notConfigured',
  });
});
