import '../../../App';

import {chartService} from '../../../src/services/native/chartService';

jest.mock('echarts/core', () => {
  throw new Error('echarts/core was evaluated');
});
jest.mock('echarts', () => {
  throw new Error('echarts was evaluated');
});

it('evaluates ECharts in loadChartView, and not when the app is imported', () => {
  expect(chartService.loadChartView).toThrow('echarts/core was evaluated');
});
