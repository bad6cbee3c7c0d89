import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {SectionCard} from '../../components/SectionCard';

export function CreditsCard(): ReactNode {
  const {t} = useTranslation();
  const credits = [
    ['places', t('about.openStreetMapCredit')],
    ['routing', 'Valhalla (MIT)'],
    ['recognition', 'PaddleOCR, ZXing-C++ (Apache 2.0)'],
    ['codes', 'bwip-js (MIT), Google ML Kit'],
    ['charts', 'Apache ECharts (Apache 2.0)'],
    ['typeface', 'Inter (SIL Open Font License)'],
    ['icons', 'Material Icons (Apache 2.0)'],
    ['framework', 'React Native (MIT)'],
  ] as const;

  return (
    <SectionCard>
      <AppText role="heading" variant="title">
        {t('about.creditsTitle')}
      </AppText>
      {credits.map(([topic, credit]) => (
        <View key={topic} accessible>
          <AppText variant="detail" color="secondaryText">
            {t(`about.credits.${topic}`)}
          </AppText>
          <AppText variant="bodyMedium">{credit}</AppText>
        </View>
      ))}
    </SectionCard>
  );
}
