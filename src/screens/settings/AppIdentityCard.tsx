import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {displayName} from '../../../app.json';
import {version} from '../../../package.json';
import {AppText} from '../../components/AppText';
import {ReceiptGlyph} from '../../components/ReceiptGlyph';
import {SectionCard} from '../../components/SectionCard';
import {useColors} from '../../context/ThemeContext';

export function AppIdentityCard(): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <SectionCard>
      <View style={[styles.icon, {backgroundColor: colors.primary}]}>
        <ReceiptGlyph
          size={80}
          paperColor={colors.onFill}
          bottleColor={colors.primary}
        />
      </View>
      <View>
        <AppText role="heading" variant="screenTitle" isCentered>
          {displayName}
        </AppText>
        <AppText selectable variant="detail" color="secondaryText" isCentered>
          {t('about.version', {version})}
        </AppText>
      </View>
      <AppText isCentered>{t('about.summary')}</AppText>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  icon: {alignSelf: 'center', borderRadius: 18, marginTop: 8},
});
