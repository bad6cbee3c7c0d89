import type {ChartService} from '../ChartService';

export const chartService: ChartService = {
  // An import would evaluate ECharts at launch.
  loadChartView: () => require('./SvgChartView').SvgChartView,
};
