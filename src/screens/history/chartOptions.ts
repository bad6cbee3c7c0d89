import type {EChartsOption} from 'echarts';

import type {Colors} from '../../theme/colors';
import {TEXT_STYLES} from '../../theme/typography';

const AXIS_HEIGHT = 24;
const UNSELECTED_BAR_OPACITY = 0.55;
const SLICE_GAP_DEGREES = 2.5;
const MIN_SLICE_DEGREES = 3;

interface Bar {
  label: string;
  amountCents: number;
  isSelected: boolean;
}

interface Slice {
  amountCents: number;
  colorHex: string;
}

export function createBarOption(bars: Bar[], colors: Colors): EChartsOption {
  return {
    // The grid spans the full width, so that each bar is centered on its touch target.
    grid: {
      left: 0,
      right: 0,
      top: 6,
      bottom: AXIS_HEIGHT,
      outerBoundsMode: 'none',
    },
    xAxis: {
      type: 'category',
      data: bars.map(bar => bar.label),
      axisLine: {show: false},
      axisTick: {show: false},
      axisLabel: {
        ...TEXT_STYLES.caption,
        color: colors.secondaryText,
        interval: 0,
      },
    },
    yAxis: {type: 'value', show: false, min: 0, max: 'dataMax'},
    series: {
      type: 'bar',
      silent: true,
      barWidth: '66%',
      barMinHeight: 3,
      itemStyle: {borderRadius: [4, 4, 0, 0]},
      data: bars.map(({amountCents, isSelected}) => ({
        value: amountCents,
        itemStyle: {
          color: amountCents > 0 ? colors.accent : colors.secondaryText,
          opacity: isSelected ? 1 : UNSELECTED_BAR_OPACITY,
        },
      })),
    },
  };
}

export function createDonutOption(slices: Slice[]): EChartsOption {
  return {
    series: {
      type: 'pie',
      silent: true,
      radius: ['62%', '99%'],
      padAngle: slices.length > 1 ? SLICE_GAP_DEGREES : 0,
      minAngle: MIN_SLICE_DEGREES,
      label: {show: false},
      data: slices.map(({amountCents, colorHex}) => ({
        value: amountCents,
        itemStyle: {color: colorHex},
      })),
    },
  };
}
