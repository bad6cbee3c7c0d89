import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useColors} from '../../context/ThemeContext';
import {formatDistance} from '../../domain/travel';
import {useFormatters} from '../../i18n/useFormatters';
import {LIMITED_FONT_SCALE} from '../../theme/typography';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

function LegendText({children}: {children: string}): ReactNode {
  return (
    <AppText variant="caption" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
      {children}
    </AppText>
  );
}

interface MapLegendProps {
  scaleMeters: number;
  scaleLengthDp: number;
}

/** The north arrow, scale bar and caption in the corners of the schematic map. */
export function MapLegend({
  scaleMeters,
  scaleLengthDp,
}: MapLegendProps): ReactNode {
  const {t} = useTranslation();
  const {language} = useFormatters();
  const colors = useColors();
  return (
    <View style={styles.legend}>
      <View style={styles.north}>
        <Icon name="navigation" color="secondaryText" size={16} />
        <LegendText>{t('map.north')}</LegendText>
      </View>
      <View style={styles.bottomRow}>
        <View>
          <LegendText>{formatDistance(scaleMeters, language)}</LegendText>
          <View
            style={[
              styles.scaleBar,
              {width: scaleLengthDp, borderColor: colors.secondaryText},
            ]}
          />
        </View>
        <LegendText>{t('map.schematic')}</LegendText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  north: {alignSelf: 'flex-end', alignItems: 'center'},
  bottomRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  scaleBar: {height: 5, borderWidth: 1.5, borderTopWidth: 0},
});
