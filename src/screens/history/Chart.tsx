import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useServices} from '../../context/ServicesContext';
import type {ChartViewProps} from '../../services/ChartService';

/** Decorative: the controls around it take the touches and carry the text for screen readers. */
export function Chart({option, width, height}: ChartViewProps): ReactNode {
  const ChartView = useServices().charts.loadChartView();
  return (
    <View aria-hidden style={[styles.chart, {width, height}]}>
      <ChartView option={option} width={width} height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {pointerEvents: 'none'},
});
