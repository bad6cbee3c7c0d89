import {createScanStabilizer} from '../../src/domain/scanStabilizer';

const BARCODE = {format: 'itf', rawValue: '874452203184519925'};
const MISREAD = {format: 'itf', rawValue: '87445220'};
const QR_CODE = {format: 'qr', rawValue: 'BON-0042'};

function repeatFrame(reads, frameCount) {
  return Array(frameCount).fill(reads);
}

function collectConfirmations(frames) {
  const stabilizer = createScanStabilizer();
  return frames
    .map(reads => stabilizer.addFrame(reads))
    .filter(reads => reads.length > 0);
}

it('confirms nothing after two equal reads', () => {
  expect(collectConfirmations(repeatFrame([BARCODE], 2))).toEqual([]);
});

it('confirms a code after three equal reads with empty frames between them', () => {
  expect(
    collectConfirmations([[BARCODE], [], [BARCODE], [], [BARCODE]]),
  ).toEqual([[BARCODE]]);
});

it('never confirms a single-frame misread', () => {
  expect(
    collectConfirmations([[BARCODE], [MISREAD], ...repeatFrame([BARCODE], 5)]),
  ).toEqual([[BARCODE]]);
});

it('waits for a second code that appears a frame later', () => {
  expect(
    collectConfirmations([[QR_CODE], ...repeatFrame([QR_CODE, BARCODE], 3)]),
  ).toEqual([[QR_CODE, BARCODE]]);
});

it('confirms a steady code although every frame has a different misread', () => {
  const frames = Array.from({length: 10}, (_, index) => [
    BARCODE,
    {format: 'itf', rawValue: `0${index}`},
  ]);

  expect(collectConfirmations(frames)).toEqual([[BARCODE]]);
});

it('confirms a code once for as long as it stays in the frame', () => {
  expect(collectConfirmations(repeatFrame([BARCODE], 200))).toHaveLength(1);
});

it('confirms a code again after it has left the frame', () => {
  const frames = [
    ...repeatFrame([BARCODE], 3),
    ...repeatFrame([], 30),
    ...repeatFrame([BARCODE], 3),
  ];

  expect(collectConfirmations(frames)).toHaveLength(2);
});

it('confirms the next code while the previous one is still in the frame', () => {
  const frames = [
    ...repeatFrame([BARCODE], 3),
    ...repeatFrame([BARCODE, QR_CODE], 3),
  ];

  expect(collectConfirmations(frames)).toEqual([[BARCODE], [QR_CODE]]);
});
