import {use as registerExtension} from 'echarts/core';
import {SVGRenderer} from 'echarts/renderers';
import type {ReactNode} from 'react';

import type {ChartViewProps} from '../../src/services/ChartService';
import {useChartHost} from '../../src/services/echarts/useChartHost';

registerExtension(SVGRenderer);

export function BrowserChartView(props: ChartViewProps): ReactNode {
  const hostRef = useChartHost<HTMLDivElement>(props);
  return <div ref={hostRef} data-testid="chart" />;
}
