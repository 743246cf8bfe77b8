import { View } from '@tamagui/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppText, Button, Notice, Skeleton, useShowToast } from '@/src/components';
import { useTranslator } from '@/src/i18n';
import { useAppStore, useServices, type BillingResult } from '@/src/store';

export function PurchasePanel(): ReactNode {
  const { translate } = useTranslator();
  const showToast = useShowToast();
  const { billing } = useServices();
  const purchaseSubscription = useAppStore((state) => state.purchaseSubscription);
  const restoreSubscription = useAppStore((state) => state.restoreSubscription);
  const planQuery = useQuery({ queryKey: ['plan'], queryFn: () => billing.getPlan() });
  const billingRequest = useMutation({
    mutationFn: (sendRequest: () => Promise<BillingResult>) => sendRequest(),
    onSuccess: (result) => showToast(translate(`paywall.result.${result}`)),
  });

  return (
    <View gap="md">
      {planQuery.isPending && <Skeleton heights={[28, 52]} />}
      {planQuery.isError && <Notice text={translate('paywall.unavailable')} />}
      {planQuery.isSuccess && (
        <>
          <AppText variant="title" weight="bold">
            {translate('paywall.price', { price: planQuery.data.price })}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {translate('paywall.terms')}
          </AppText>
          <Button
            label={translate('paywall.purchase')}
            disabled={billingRequest.isPending}
            onPress={() => billingRequest.mutate(purchaseSubscription)}
          />
        </>
      )}
      <Button
        variant="secondary"
        label={translate('paywall.restore')}
        disabled={billingRequest.isPending}
        onPress={() => billingRequest.mutate(restoreSubscription)}
      />
    </View>
  );
}
