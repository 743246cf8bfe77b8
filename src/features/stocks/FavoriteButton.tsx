import type { ReactNode } from 'react';
import { IconButton } from '@/src/components';
import { useReportSaveResult } from '@/src/hooks';
import { useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';

export function FavoriteButton({ code, name }: { code: string; name: string }): ReactNode {
  const { translate } = useTranslator();
  const reportSaveResult = useReportSaveResult();
  const isFavorite = useAppStore((state) => state.watchlist.some((item) => item.code === code));
  const toggleFavorite = useAppStore((state) => state.toggleFavorite);
  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      iconColor={isFavorite ? 'accent' : 'outline'}
      label={translate(isFavorite ? 'home.removeFavorite' : 'home.addFavorite', { name })}
      onPress={() => toggleFavorite({ code, nameKo: name }).then(reportSaveResult)}
    />
  );
}
