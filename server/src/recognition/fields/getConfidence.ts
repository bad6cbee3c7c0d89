import {getSum} from '../numbers';
import type {Fields} from './parseFields';

/** Scores the evidence from 0 to 1. Without an amount the score is at most 0.35. */
export function getConfidence(fields: Fields | null, hasCode: boolean): number {
  const evidence = [
    {percent: 30, isPresent: fields?.amount},
    {percent: 25, isPresent: fields?.amount?.isConfirmed},
    {percent: 10, isPresent: fields?.itemCount},
    {percent: 15, isPresent: fields?.issuedAt},
    {percent: 10, isPresent: fields?.storeName},
    {percent: 10, isPresent: hasCode},
  ];
  return (
    getSum(evidence.map(({percent, isPresent}) => (isPresent ? percent : 0))) /
    100
  );
}
