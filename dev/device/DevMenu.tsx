import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { BottomSheet, Button, Chip, Row, Section } from '@/src/components';
import { HOUR_MS } from '@/src/domain';
import { AD_MODES, devSettingsStore, PERMISSION_MODES } from './devSettings';
import { startSubscription } from './standIns';

const CLOCK_STEP_HOURS = [-24, 1, 24, 24 * 30];

interface OptionGroupProps<Option> {
  title: string;
  options: readonly Option[];
  value: Option;
  onChange(option: Option): void;
}

function OptionGroup<Option extends string>({
  title,
  options,
  value,
  onChange,
}: OptionGroupProps<Option>): ReactNode {
  return (
    <Section title={title}>
      <Row gap="sm" flexWrap="wrap">
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={option}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Section>
  );
}

export function DevMenu({ onClose }: { onClose(): void }): ReactNode {
  const settings = useStore(devSettingsStore);
  const { setState } = devSettingsStore;
  return (
    <BottomSheet title="Developer menu" onClose={onClose}>
      <OptionGroup
        title="Entitlement"
        options={['none', 'subscribed']}
        value={settings.subscriptionExpiresAt ? 'subscribed' : 'none'}
        onChange={(option) =>
          option === 'subscribed' ? startSubscription() : setState({ subscriptionExpiresAt: null })
        }
      />
      <OptionGroup
        title="Store"
        options={['available', 'unavailable']}
        value={settings.isStoreAvailable ? 'available' : 'unavailable'}
        onChange={(option) => setState({ isStoreAvailable: option === 'available' })}
      />
      <OptionGroup
        title="Ad outcome"
        options={AD_MODES}
        value={settings.adMode}
        onChange={(adMode) => setState({ adMode })}
      />
      <OptionGroup
        title="Notification permission"
        options={PERMISSION_MODES}
        value={settings.permissionMode}
        onChange={(permissionMode) => setState({ permissionMode })}
      />
      <Section title={`Clock offset: ${settings.clockOffsetMs / HOUR_MS} h`}>
        <Row gap="sm" flexWrap="wrap">
          {CLOCK_STEP_HOURS.map((hourCount) => (
            <Button
              key={hourCount}
              variant="secondary"
              label={`${hourCount > 0 ? '+' : ''}${hourCount} h`}
              onPress={() =>
                setState({ clockOffsetMs: settings.clockOffsetMs + hourCount * HOUR_MS })
              }
            />
          ))}
        </Row>
      </Section>
    </BottomSheet>
  );
}
