import { BarChart, LineChart } from 'echarts/charts';
import type { BarSeriesOption, LineSeriesOption } from 'echarts/charts';
import { GridComponent, MarkAreaComponent, TooltipComponent } from 'echarts/components';
import type { GridComponentOption, TooltipComponentOption } from 'echarts/components';
import { init, use as registerExtensions, type ComposeOption, type ECharts } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import { useEffect, useRef } from 'react';

registerExtensions([
  BarChart,
  LineChart,
  GridComponent,
  MarkAreaComponent,
  TooltipComponent,
  SVGRenderer,
]);

export type SeriesOption = BarSeriesOption | LineSeriesOption;
export type ChartOption = ComposeOption<
  SeriesOption | GridComponentOption | TooltipComponentOption
>;

interface ChartProps {
  option: ChartOption;
  /** The chart's values as text, for screen readers. */
  description: string;
}

/** An ECharts chart that follows the size of its parent. */
export function Chart({ option, description }: ChartProps) {
  const elementRef = useRef<HTMLDivElement>(null);
  const chartRef = useRef<ECharts>(null);

  useEffect(() => {
    const chart = init(elementRef.current, null, { renderer: 'svg' });
    const observer = new ResizeObserver(() => chart.resize());
    observer.observe(chart.getDom());
    chartRef.current = chart;
    return () => {
      observer.disconnect();
      chart.dispose();
    };
  }, []);

  useEffect(() => {
    chartRef.current?.setOption(option);
  }, [option]);

  return <div ref={elementRef} role="img" aria-label={description} />;
}
