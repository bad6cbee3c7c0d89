export function createFakeImages() {
  return {
    pickImage: jest.fn(async () => 'file:///cache/picked.heic'),
    normalizeImage: jest.fn(async () => ({
      uri: 'file:///cache/upright.jpg',
      width: 3000,
      height: 4000,
    })),
    editImage: jest.fn(async () => 'file:///cache/cropped.jpg'),
  };
}
