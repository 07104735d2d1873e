import { characters } from '../../../assets/models/recogniser.json';
import type { ModelSession } from '../../device/ocrTypes';
import { CROP_HEIGHT } from './cropLines';

export interface RecognisedLine {
  text: string;
  /** The mean probability of the characters, from 0 to 1. */
  confidence: number;
}

const BLANK_CLASS = 0;

/** Greedy CTC decoding: a run of one class is one character, with the run's best probability. */
export function decodeFrames(
  classes: ArrayLike<number>,
  probabilities: ArrayLike<number>,
): RecognisedLine {
  let text = '';
  const peaks: number[] = [];
  for (let frame = 0; frame < classes.length; frame += 1) {
    const characterClass = classes[frame]!;
    if (characterClass === BLANK_CLASS) continue;
    const isRepeat = characterClass === classes[frame - 1];
    if (!isRepeat) text += characters[characterClass - 1];
    peaks.push(Math.max(probabilities[frame]!, isRepeat ? peaks.pop()! : 0));
  }
  const confidence = peaks.reduce((sum, peak) => sum + peak, 0) / Math.max(1, peaks.length);
  return { text: text.trim(), confidence };
}

export async function recogniseLine(
  recogniser: ModelSession,
  ink: Float32Array,
): Promise<RecognisedLine> {
  const { classes, probabilities } = await recogniser.run({
    ink: { data: ink, dims: [ink.length / CROP_HEIGHT, CROP_HEIGHT] },
  });
  return decodeFrames(classes!.data, probabilities!.data);
}
