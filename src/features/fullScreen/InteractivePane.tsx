import { createContext, use, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Row } from '@/src/components';
import {
  ChartPane,
  createActionProps,
  useLayoutSize,
  type ActionHandlers,
} from '@/src/components/chart';
import { LegendEntry, type PaneModel } from '@/src/features/charts';
import { useTranslator } from '@/src/i18n';
import { COMPACT_FONT_SCALE_LIMIT } from '@/src/theme';

const LEGEND_ROW_HEIGHT = 18;
const MAX_LEGEND_HEIGHT_RATIO = 0.25;

type PlotProps = Pick<ComponentProps<typeof ChartPane>, 'content' | 'height'>;
type SharedLayout = Omit<ComponentProps<typeof ChartPane>, keyof PlotProps>;

/** The x-axis that all panes share. A pan renders only the plots, which read it from here. */
export const SharedLayoutContext = createContext<SharedLayout | null>(null);

function Plot(props: PlotProps): ReactNode {
  const layout = use(SharedLayoutContext);
  return layout && <ChartPane {...layout} {...props} />;
}

interface InteractivePaneProps {
  pane: PaneModel;
  height: number;
  isMaximized: boolean;
  navigationActions: ActionHandlers;
  onToggleMaximized(): void;
}

export function InteractivePane({
  pane,
  height,
  isMaximized,
  navigationActions,
  onToggleMaximized,
}: InteractivePaneProps): ReactNode {
  const translator = useTranslator();
  const legendSize = useLayoutSize({ width: 0, height: LEGEND_ROW_HEIGHT });
  const actions = {
    ...navigationActions,
    [isMaximized ? 'restore' : 'maximize']: onToggleMaximized,
  };
  // The title already names a pane's only line.
  const legendItems =
    pane.id === 'price' || pane.legend.length > 1 ? pane.legend.filter(({ swatch }) => swatch) : [];
  const maxLegendRowCount = Math.max(
    1,
    Math.floor((MAX_LEGEND_HEIGHT_RATIO * height) / LEGEND_ROW_HEIGHT),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={pane.title}
      testID={`${pane.id}-pane`}
      {...createActionProps(actions, translator)}
      style={{ height, overflow: 'hidden' }}
    >
      <Row
        flexWrap="wrap"
        columnGap="sm"
        maxHeight={maxLegendRowCount * LEGEND_ROW_HEIGHT}
        overflow="hidden"
        onLayout={legendSize.onLayout}
      >
        <Row height={LEGEND_ROW_HEIGHT}>
          <AppText
            variant="micro"
            weight="semibold"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {pane.title}
          </AppText>
        </Row>
        {legendItems.map(({ label, swatch }) => (
          <Row key={label} height={LEGEND_ROW_HEIGHT}>
            <LegendEntry label={label} swatch={swatch} />
          </Row>
        ))}
      </Row>
      <Plot content={pane} height={Math.max(0, height - legendSize.height)} />
    </View>
  );
}
