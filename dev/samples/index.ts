const SAMPLE_DIRECTORY_URI = '/assets/dev/samples';

/** Generated photos of deposit receipts. Their addresses and codes are made up. */
export const SAMPLE_PHOTO_URIS = {
  'Code 128': `${SAMPLE_DIRECTORY_URI}/penny-code128.jpg`,
  'GS1-128': `${SAMPLE_DIRECTORY_URI}/spar-gs1.jpg`,
  'EAN-13': `${SAMPLE_DIRECTORY_URI}/penny-ean13.jpg`,
  QR: `${SAMPLE_DIRECTORY_URI}/lidl-qr.jpg`,
};
