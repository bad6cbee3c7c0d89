import type {EChartsOption} from 'echarts';
import type {ComponentType} from 'react';

import type {Size} from '../types/geometry';

export interface ChartViewProps extends Size {
  /** A new object redraws the chart. */
  option: EChartsOption;
}

export interface ChartService {
  /** Returns a view that only draws and takes no touches. The first call evaluates ECharts. */
  loadChartView(): ComponentType<ChartViewProps>;
}
