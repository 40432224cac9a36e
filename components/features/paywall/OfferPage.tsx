import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useGetOffersQuery } from '@/store/api/purchaseEndpoints';
import { useAppSelector } from '@/store/hooks';
import type { LocalDate } from '@/types/dates';
import type { PremiumFeature, Product } from '@/types/premium';

import { EnamelNotice } from './EnamelNotice';
import { FeatureList } from './FeatureList';
import { OfferList, OfferListPlaceholder } from './OfferList';
import { PaywallLayout } from './PaywallLayout';
import type { PurchaseFlow } from './usePurchaseFlow';

interface OfferPageProps {
  feature?: PremiumFeature;
  date?: LocalDate;
  flow: PurchaseFlow;
  onClose: () => void;
}

export function OfferPage({ feature, date, flow, onClose }: OfferPageProps): ReactNode {
  const { t } = useTranslation('premium');
  const { formatDate } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const isLapsed = useAppSelector((state) => state.entitlement.status === 'lapsed');
  const { data: offers = [], isFetching, isError, refetch } = useGetOffersQuery();
  const [preferredProduct, setPreferredProduct] = useState<Product>('yearly');

  const reason = feature ?? (isLapsed ? 'lapsed' : 'general');
  const selectedOffer = offers.find((offer) => offer.product === preferredProduct) ?? offers[0];
  const isBusy = flow.isPurchasing || flow.isRestoring;
  const isUnavailable = !isFetching && !isError && offers.length === 0;

  function renderOffers(): ReactNode {
    if (isFetching) return <OfferListPlaceholder />;
    if (!selectedOffer) {
      const state = isError ? 'failed' : 'unavailable';
      return (
        <EnamelNotice
          icon={isError ? 'wifi-off' : 'shopping-bag'}
          title={t(`offers.${state}Title`)}
          message={t(`offers.${state}Message`)}
        />
      );
    }
    return (
      <OfferList
        offers={offers}
        selectedProduct={selectedOffer.product}
        isDisabled={isBusy}
        onSelect={setPreferredProduct}
      />
    );
  }

  function renderMainAction(): ReactNode {
    if (isUnavailable) return <Button label={t('offers.keepFree')} onPress={onClose} />;
    if (!selectedOffer) {
      const label = t(isFetching ? 'offers.loading' : 'offers.retry');
      return <Button label={label} isLoading={isFetching} onPress={refetch} />;
    }
    const { product, price } = selectedOffer;
    return (
      <>
        <Text variant="caption" tone="inverseSecondary" align="center">
          {t(`products.${product}.terms`, { price })}
        </Text>
        <Button
          label={
            flow.isPurchasing ? t('purchasing') : t('purchase', { product: t(`products.${product}.name`) })
          }
          isLoading={flow.isPurchasing}
          isDisabled={flow.isRestoring}
          onPress={() => flow.purchaseProduct(product)}
        />
      </>
    );
  }

  // It replaces the features. With large text those are off the screen, so it precedes the buttons.
  const problemNotice = flow.problem && (
    <EnamelNotice icon="alert-circle" message={t(`problems.${flow.problem}`)} />
  );

  const footer = (
    <>
      {renderMainAction()}
      {!isUnavailable && (
        <Button
          variant="text"
          tone="inverseSecondary"
          label={t('restore')}
          isLoading={flow.isRestoring}
          isDisabled={flow.isPurchasing}
          onPress={flow.restorePurchases}
        />
      )}
    </>
  );

  return (
    <PaywallLayout
      title={t(`reasons.${reason}.title`)}
      message={date ? t('reasons.dateMessage', { date: formatDate(date) }) : t(`reasons.${reason}.message`)}
      footer={footer}
      onClose={onClose}
    >
      {problemNotice && !isLargeText ? problemNotice : <FeatureList highlightedFeature={feature} />}
      {renderOffers()}
      {isLargeText && problemNotice}
    </PaywallLayout>
  );
}
