// Metro does not tree-shake, and 'echarts/charts' with 'echarts/components' doubles the bytecode.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/pie';
import 'echarts/lib/component/gridSimple';

import {init} from 'echarts/core';
import {useLayoutEffect, useRef, type RefObject} from 'react';

import type {ChartViewProps} from '../ChartService';

type ChartHost = Parameters<typeof init>[0];

/** Draws `option` into the element that receives the returned ref. The caller registers an SVG renderer. */
export function useChartHost<Host extends ChartHost>({
  option,
  width,
  height,
}: ChartViewProps): RefObject<Host | null> {
  const hostRef = useRef<Host>(null);

  useLayoutEffect(() => {
    const chart = init(hostRef.current, null, {renderer: 'svg', width, height});
    // On a phone, each frame of an animation would be a React render on the JavaScript thread.
    chart.setOption({...option, animation: false});
    return () => chart.dispose();
  }, [option, width, height]);

  return hostRef;
}
