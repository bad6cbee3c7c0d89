import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useServices} from '../../../context/ServicesContext';
import {useColors} from '../../../context/ThemeContext';
import {CARD_MARGIN, CARD_PADDING} from '../../../theme/metrics';
import type {MapContent} from '../../../types/map';
import {OpenStreetMapCredit} from '../OpenStreetMapCredit';

interface MapLayoutProps {
  content: MapContent;
  children: ReactNode;
  footer: ReactNode;
}

/** A map above a panel. The panel never overlaps the map, whose provider's logo must stay visible. */
export function MapLayout({
  content,
  children,
  footer,
}: MapLayoutProps): ReactNode {
  const {t} = useTranslation();
  const {MapView} = useServices().maps;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasRoute = content.routePoints.length > 0;

  return (
    <View style={styles.fill}>
      <View
        accessible
        role="img"
        aria-label={hasRoute ? t('map.routeLabel') : t('map.label')}
        style={styles.fill}>
        <MapView {...content} />
      </View>
      <View
        style={[
          styles.panel,
          {
            backgroundColor: colors.card,
            borderColor: colors.divider,
            paddingBottom: insets.bottom + CARD_MARGIN,
          },
        ]}>
        <ScrollView alwaysBounceVertical={false} persistentScrollbar>
          {children}
        </ScrollView>
        <View style={styles.footer}>
          <OpenStreetMapCredit />
          {footer}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  panel: {maxHeight: '72%', borderTopWidth: 1},
  footer: {gap: 8, paddingHorizontal: CARD_PADDING, paddingTop: 2},
});
