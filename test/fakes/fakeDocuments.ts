/** The user accepts each save dialog, and cancels the picker until a test calls `setPickedText`. */
export function createFakeDocuments() {
  const savedDocuments: {fileName: string; text: string}[] = [];
  const pickDocument = jest.fn(async () => null);
  return {
    savedDocuments,
    saveJsonDocument: jest.fn(async (fileName, text) => {
      savedDocuments.push({fileName, text});
      return true;
    }),
    pickDocument,
    setPickedText(text: string) {
      pickDocument.mockResolvedValue({
        byteCount: Buffer.byteLength(text),
        readText: async () => text,
      });
    },
  };
}
