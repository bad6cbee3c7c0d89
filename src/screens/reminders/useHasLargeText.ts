import {useWindowDimensions} from 'react-native';

import {LIMITED_FONT_SCALE} from '../../theme/typography';

/** Whether text is scaled so far that a row needs its whole width for it. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LIMITED_FONT_SCALE;
}
