import { useState, type ReactNode } from 'react';
import { AppText, BottomSheet, Chip, Icon, Row, Touchable } from '@/src/components';
import { INDICATOR_IDS, type IndicatorId } from '@/src/domain';
import { useTranslator } from '@/src/i18n';
import { useIsLargeText } from '@/src/theme';

interface IndicatorPickerProps {
  indicatorIds: IndicatorId[];
  onChange(indicatorIds: IndicatorId[]): void;
}

/** A button, and the sheet that it opens. */
export function IndicatorPicker({ indicatorIds, onChange }: IndicatorPickerProps): ReactNode {
  const { translate } = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const title = translate('chart.chooseIndicators');

  function toggleIndicator(id: IndicatorId): void {
    // A new pane comes first, where it is visible without scrolling.
    onChange(
      indicatorIds.includes(id)
        ? indicatorIds.filter((otherId) => otherId !== id)
        : [id, ...indicatorIds],
    );
  }

  return (
    <>
      <Touchable
        label={title}
        onPress={() => setIsOpen(true)}
        color="accentSurface"
        flexDirection="row"
        alignItems="center"
        gap="xs"
        minWidth="touch"
        paddingHorizontal="md"
        borderRadius="pill"
      >
        <Icon name="options-outline" size={18} color="accent" />
        {!isLargeText && (
          <AppText variant="caption" weight="semibold" color="accent">
            {translate('chart.indicators')}
          </AppText>
        )}
      </Touchable>
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <Row flexWrap="wrap" gap="sm">
            {INDICATOR_IDS.map((id) => (
              <Chip
                key={id}
                role="checkbox"
                label={translate(`indicator.name.${id}`)}
                isSelected={indicatorIds.includes(id)}
                onPress={() => toggleIndicator(id)}
              />
            ))}
          </Row>
        </BottomSheet>
      )}
    </>
  );
}
