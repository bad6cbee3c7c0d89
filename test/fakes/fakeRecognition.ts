export function buildRecognitionResult(overrides = {}) {
  return {
    amountCents: 125,
    issuedAt: '2024-05-03',
    storeName: null,
    itemCount: null,
    code: null,
    codeFormat: null,
    hasLeadingFnc1: false,
    confidence: 0.82,
    ...overrides,
  };
}

export function createFakeRecognition() {
  return {recognizePhoto: jest.fn(async () => buildRecognitionResult())};
}
