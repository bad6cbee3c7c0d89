import {render, screen} from '@testing-library/react-native';
import Svg, {Path, Text} from 'react-native-svg';

import {
  createBarOption,
  createDonutOption,
} from '../../../src/screens/history/chartOptions';
import {chartService} from '../../../src/services/native/chartService';
import {COLORS} from '../../../src/theme/colors';

const BAR_OPTION = createBarOption(
  [
    {label: 'J', amountCents: 100, isSelected: true},
    {label: 'F', amountCents: 0, isSelected: false},
    {label: 'M', amountCents: 50, isSelected: false},
  ],
  COLORS.light,
);
const DONUT_OPTION = createDonutOption([
  {amountCents: 300, colorHex: '#D32F2F'},
  {amountCents: 100, colorHex: '#FBC02D'},
]);

function createChart(option, width = 300) {
  const ChartView = chartService.loadChartView();
  return <ChartView option={option} width={width} height={140} />;
}

function getProps(componentType) {
  return screen.UNSAFE_getAllByType(componentType).map(({props}) => props);
}

beforeEach(() => jest.useFakeTimers());

it('draws a path for each bar, also for an empty one', () => {
  render(createChart(BAR_OPTION));

  expect(getProps(Path).map(path => path.fill)).toEqual([
    COLORS.light.accent,
    COLORS.light.secondaryText,
    COLORS.light.accent,
  ]);
});

it('draws the axis labels in Inter', () => {
  render(createChart(BAR_OPTION));

  expect(getProps(Text)).toMatchObject(
    ['J', 'F', 'M'].map(children => ({children, fontFamily: 'Inter-Regular'})),
  );
});

it('replaces the drawing when the option changes', () => {
  render(createChart(BAR_OPTION));

  screen.rerender(createChart(DONUT_OPTION));

  expect(getProps(Path).map(path => path.fill)).toEqual(['#D32F2F', '#FBC02D']);
});

it('follows a new width', () => {
  render(createChart(BAR_OPTION, 300));

  screen.rerender(createChart(BAR_OPTION, 500));

  expect(Number(getProps(Svg)[0].width)).toBe(500);
});

it('mounts no responder that could take a scroll gesture from the list', () => {
  render(createChart(BAR_OPTION));

  const responders = screen.UNSAFE_root.findAll(
    ({props}) =>
      props.onStartShouldSetResponder || props.onMoveShouldSetResponder,
  );
  expect(responders).toHaveLength(0);
});
