import { View } from '@tamagui/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface MenuRowLayoutProps extends PropsWithChildren {
  title: string;
  description?: string;
  icon?: IconName;
}

/** An icon, a title over a description, and `children` at the right. */
export function MenuRowLayout({
  title,
  description,
  icon,
  children,
}: MenuRowLayoutProps): ReactNode {
  return (
    <Row minHeight={58} paddingVertical="sm" gap="md">
      {icon && (
        <View padding={10} borderRadius="field" backgroundColor="accentSurface">
          <Icon name={icon} size={20} color="accent" />
        </View>
      )}
      <View flex={1}>
        <AppText weight="semibold">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </Row>
  );
}

interface MenuRowProps extends MenuRowLayoutProps {
  /** The accessibility label, where it has to say more than `title`. */
  label?: string;
  onPress(): void;
}

/** A row that opens a screen or a sheet. */
export function MenuRow({ label, onPress, children, ...layoutProps }: MenuRowProps): ReactNode {
  return (
    <Touchable
      label={label ?? layoutProps.title}
      hint={layoutProps.description}
      onPress={onPress}
      borderRadius="field"
    >
      <MenuRowLayout {...layoutProps}>
        {children ?? <Icon name="chevron-forward" size={18} color="outline" />}
      </MenuRowLayout>
    </Touchable>
  );
}
