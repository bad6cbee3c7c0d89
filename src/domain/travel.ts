import type {Language} from '../types/settings';

const WHOLE_KILOMETER_THRESHOLD_METERS = 99_950;

/** Returns "350 m", "1.2 km" or "140 km", with a no-break space. */
export function formatDistance(meters: number, language: Language): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) {
    return `${roundedMeters}\u00a0m`;
  }
  const kilometers = new Intl.NumberFormat(language, {
    maximumFractionDigits: meters < WHOLE_KILOMETER_THRESHOLD_METERS ? 1 : 0,
  }).format(meters / 1000);
  return `${kilometers}\u00a0km`;
}

/** Rounds to whole minutes, and never to less than one. */
export function splitDuration(seconds: number): {
  hours: number;
  minutes: number;
} {
  const totalMinutes = Math.max(1, Math.round(seconds / 60));
  return {hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60};
}
