import type {TextLine, TextRow} from '../../../src/recognition/text/TextLine';

type LineOptions = Partial<
  Record<
    'x' | 'y' | 'width' | 'height' | 'angle' | 'confidence' | 'digitConfidence',
    number
  >
>;
export type RowInput = string | ({text: string} & LineOptions);

export function buildLine(text: string, options: LineOptions = {}): TextLine {
  const {
    x = 0,
    y = 0,
    width = 200,
    height = 40,
    angle = 0,
    confidence = 1,
    digitConfidence = 1,
  } = options;
  return {
    text,
    confidence,
    digitConfidence,
    box: {center: {x, y}, width, height, angle},
  };
}

/** Two spaces separate the columns of a row. */
export function buildRows(inputs: RowInput[]): TextRow[] {
  return inputs.map(input => {
    const {text, ...options} =
      typeof input === 'string' ? {text: input} : input;
    return {
      text,
      lines: text.split('  ').map(column => buildLine(column, options)),
    };
  });
}
