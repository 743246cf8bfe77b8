import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText, ChangeText, Icon, Row, StageFace } from '@/src/components';
import { RETURN_HORIZONS, type SignalEvent } from '@/src/domain';
import { describeChange, formatDate, formatPrice, useTranslator } from '@/src/i18n';

export function SignalRow({ event }: { event: SignalEvent }): ReactNode {
  const translator = useTranslator();
  const { language, translate } = translator;
  const dateAndPrice = `${formatDate(event.date, language)} · ${formatPrice(event.closeAt, language)}`;
  const fromStage = translate(`stage.name.${event.fromStage}`);
  const toStage = translate(`stage.name.${event.toStage}`);
  const pendingText = translate('signals.pending');
  const returns = RETURN_HORIZONS.map((dayCount) => ({
    title: translate('signals.horizon', { dayCount }),
    percent: event[`ret${dayCount}`],
  }));
  const labelParts = [
    dateAndPrice,
    translate('signals.transition', { fromStage, toStage }),
    ...returns.map(
      ({ title, percent }) =>
        `${title} ${percent === null ? pendingText : describeChange(percent, translator)}`,
    ),
  ];

  return (
    <View
      accessible
      aria-label={labelParts.join(', ')}
      marginHorizontal="lg"
      paddingVertical="md"
      gap="xs"
      borderTopWidth={1}
      borderColor="hairline"
    >
      <AppText variant="caption" color="secondaryText">
        {dateAndPrice}
      </AppText>
      <Row columnGap="xs" flexWrap="wrap">
        <StageFace stage={event.fromStage} size={18} />
        <AppText color="secondaryText">{fromStage}</AppText>
        <Icon name="arrow-forward" size={16} color="secondaryText" />
        <Row gap="xs">
          <StageFace stage={event.toStage} size={18} />
          <AppText weight="bold">{toStage}</AppText>
        </Row>
      </Row>
      <Row alignItems="flex-start">
        {returns.map(({ title, percent }) => (
          <View key={title} flex={1}>
            <AppText variant="caption" color="secondaryText">
              {title}
            </AppText>
            {percent === null ? (
              <AppText color="secondaryText">{pendingText}</AppText>
            ) : (
              <ChangeText weight="semibold" percent={percent} />
            )}
          </View>
        ))}
      </Row>
    </View>
  );
}
