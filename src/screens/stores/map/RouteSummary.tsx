import type {Route} from '@bonparat/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon, type IconName} from '../../../components/Icon';
import {formatDistance, splitDuration} from '../../../domain/travel';
import {useFormatters} from '../../../i18n/useFormatters';
import {BUTTON_HEIGHT} from '../../../theme/metrics';
import {joinParts} from '../../../utils/joinParts';

interface RouteSummaryProps {
  route: Route;
  icon: IconName;
}

export function RouteSummary({
  route: {distanceMeters, durationSeconds},
  icon,
}: RouteSummaryProps): ReactNode {
  const {t} = useTranslation();
  const {language} = useFormatters();
  if (distanceMeters === null || durationSeconds === null) {
    return null;
  }
  const {hours, minutes} = splitDuration(durationSeconds);
  const duration = joinParts(
    [
      hours > 0 && t('map.hours', {hours}),
      minutes > 0 && t('map.minutes', {minutes}),
    ],
    ' ',
  );

  return (
    <View accessible aria-live="polite" style={styles.row}>
      <Icon name={icon} size={28} />
      <AppText variant="largeAmount" style={styles.duration}>
        {duration}
      </AppText>
      <AppText variant="largeAmount" color="secondaryText">
        {formatDistance(distanceMeters, language)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as InlineProgress, so that the map keeps its size when the route arrives.
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 10,
    paddingHorizontal: 4,
  },
  duration: {flexGrow: 1, flexShrink: 1},
});
