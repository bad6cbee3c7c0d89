import {getMean} from '../numbers';
import type {TextModels} from './models';
import type {TextLine} from './TextLine';

/**
 * Takes the most probable character of each time step, and drops repeats and blanks.
 * `probabilities` holds `classCount` values for each step.
 */
export function decodeCtc(
  probabilities: Float32Array,
  classCount: number,
  alphabet: TextModels['alphabet'],
): Omit<TextLine, 'box'> {
  const runs: {character: string; probability: number}[] = [];
  for (let offset = 0; offset < probabilities.length; offset += classCount) {
    const best = {character: '', probability: 0};
    for (const {classIndex, character} of alphabet) {
      if (probabilities[offset + classIndex] > best.probability) {
        best.character = character;
        best.probability = probabilities[offset + classIndex];
      }
    }
    const previous = runs.at(-1);
    if (previous?.character === best.character) {
      previous.probability = Math.max(previous.probability, best.probability);
    } else {
      runs.push(best);
    }
  }
  const getProbabilities = (pattern: RegExp): number[] =>
    runs.filter(run => pattern.test(run.character)).map(run => run.probability);
  return {
    text: runs
      .map(run => run.character)
      .join('')
      .trim(),
    confidence: getMean(getProbabilities(/\S/)),
    digitConfidence: Math.min(1, ...getProbabilities(/\d/)),
  };
}
