import type {ChartService} from '../../src/services/ChartService';

/** Draws the phone's charts with ECharts' own SVG renderer, and loads it as late as the phone does. */
export const chartStandIn: ChartService = {
  loadChartView: () => require('./BrowserChartView').BrowserChartView,
};
