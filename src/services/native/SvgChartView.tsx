// The package's main entry also requires Skia.
import SvgChart, {SVGRenderer} from '@wuba/react-native-echarts/svgChart';
import {use as registerExtension} from 'echarts/core';
import type {ReactNode} from 'react';

import type {ChartViewProps} from '../ChartService';
import {useChartHost} from '../echarts/useChartHost';

registerExtension(SVGRenderer);

export function SvgChartView(props: ChartViewProps): ReactNode {
  const hostRef = useChartHost(props);
  // With handleGesture, a PanResponder captures every touch and competes with the list's scrolling.
  return <SvgChart ref={hostRef} handleGesture={false} />;
}
