import type { ReactNode } from 'react';
import { Row } from '../Row';
import { ChartCanvas } from './ChartCanvas';
import { drawPane, type PaneContent, type PaneLayout } from './drawPane';

interface ChartPaneProps extends PaneLayout {
  content: PaneContent;
  axisWidth: number;
}

/** A plot with its value axis at the right. */
export function ChartPane({ content, axisWidth, ...layout }: ChartPaneProps): ReactNode {
  const { scale, height, fontSize } = layout;
  const { plotShapes, axisShapes } = drawPane(content, layout);
  return (
    <Row>
      <ChartCanvas
        shapes={plotShapes}
        width={scale.plotWidth}
        height={height}
        fontSize={fontSize}
      />
      <ChartCanvas shapes={axisShapes} width={axisWidth} height={height} fontSize={fontSize} />
    </Row>
  );
}
