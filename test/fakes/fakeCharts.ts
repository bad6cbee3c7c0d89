import {createElement} from 'react';
import {View} from 'react-native';

/** Draws nothing; a test reads `option` from the props of the element `chart`. */
function FakeChartView(props) {
  return createElement(View, {testID: 'chart', ...props});
}

export function createFakeCharts() {
  return {loadChartView: jest.fn(() => FakeChartView)};
}
