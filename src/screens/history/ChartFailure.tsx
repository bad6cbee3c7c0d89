import type {ReactNode} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {Notice} from '../../components/Notice';

export function ChartFailure({resetErrorBoundary}: FallbackProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.failure}>
      <Notice icon="error-outline" message={t('history.chart.failed')}>
        <Chip
          title={t('common.retry')}
          variant="action"
          onPress={resetErrorBoundary}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {width: '100%'},
});
