import type { ReactNode } from 'react';
import { TIMEFRAMES, type Timeframe } from '@/src/domain';
import { useTranslator } from '@/src/i18n';
import { SegmentedControl } from './SegmentedControl';

interface TimeframeSwitcherProps {
  value: Timeframe;
  onChange(timeframe: Timeframe): void;
}

export function TimeframeSwitcher({ value, onChange }: TimeframeSwitcherProps): ReactNode {
  const { translate } = useTranslator();
  return (
    <SegmentedControl
      label={translate('timeframe.label')}
      options={TIMEFRAMES}
      value={value}
      getOptionLabel={(timeframe) => translate(`timeframe.name.${timeframe}`)}
      onChange={onChange}
    />
  );
}
