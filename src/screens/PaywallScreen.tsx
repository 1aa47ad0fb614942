import { type ReactElement, useState } from 'react';
import { GardenHero } from '../components/illustrations/GardenHero';
import { Banner } from '../components/ui/Banner';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { HeroHeading } from '../components/ui/HeroHeading';
import { ListRow } from '../components/ui/ListRow';
import { RowGroup } from '../components/ui/RowGroup';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollScreen } from '../components/ui/ScrollScreen';
import { showSuccessToast } from '../components/ui/toasts';
import { useAnnouncement } from '../components/ui/useAnnouncement';
import { useActions } from '../hooks/usePlanner';
import { usePrice } from '../hooks/usePrice';
import { translate } from '../i18n/translate';
import type { PurchaseStatus } from '../store/actions/purchaseActions';
import type { ScreenProps } from './routes';

const PRO_FEATURES = [
  { id: 'plants', icon: 'albums-outline' },
  { id: 'alerts', icon: 'snow-outline' },
  { id: 'reminders', icon: 'alarm-outline' },
  { id: 'plan', icon: 'bar-chart-outline' },
  { id: 'history', icon: 'leaf-outline' },
] as const;

const ERROR_STATUSES: PurchaseStatus[] = ['failed', 'unreachable', 'notSaved'];

function StatusBanner({ status }: { status: PurchaseStatus }): ReactElement {
  const message = translate(`purchase.${status}`);
  useAnnouncement(message);
  return ERROR_STATUSES.includes(status) ? (
    <Banner tone="danger" icon="alert-circle-outline" message={message} />
  ) : (
    <Banner tone="sun" icon="storefront-outline" message={message} />
  );
}

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { purchasePro, restorePurchase } = useActions();
  const price = usePrice();
  const [activeRequest, setActiveRequest] = useState<'purchase' | 'restore' | null>(null);
  const [requestStatus, setRequestStatus] = useState<PurchaseStatus | null>(null);

  async function sendRequest(request: 'purchase' | 'restore'): Promise<void> {
    setActiveRequest(request);
    setRequestStatus(null);
    const status = await (request === 'purchase' ? purchasePro() : restorePurchase());
    if (status === 'purchased' || status === 'restored') {
      if (navigation.isFocused()) navigation.goBack();
      showSuccessToast(translate(`purchase.${status}`));
    } else {
      setRequestStatus(status);
      setActiveRequest(null);
    }
  }

  function getDisplayedStatus(): PurchaseStatus | null {
    if (requestStatus) return requestStatus;
    if (price.status === 'failed') return 'unreachable';
    return price.value?.status === 'unavailable' ? 'unavailable' : null;
  }

  function renderMainButton(): ReactElement {
    if (price.status === 'failed')
      return <Button label={translate('common.retry')} onPress={price.retry} />;
    if (price.value?.status === 'unavailable') {
      return <Button label={translate('paywall.continueFree')} onPress={navigation.goBack} />;
    }
    const idleLabel = price.value
      ? translate('paywall.buy', { price: price.value.price })
      : translate('paywall.loadingPrice');
    return (
      <Button
        label={activeRequest === 'purchase' ? translate('paywall.buying') : idleLabel}
        isBusy={!price.value || activeRequest === 'purchase'}
        isDisabled={activeRequest === 'restore'}
        onPress={() => sendRequest('purchase')}
      />
    );
  }

  const displayedStatus = getDisplayedStatus();
  return (
    <ScrollScreen
      header={<ScreenHeader exitKind="close" onExit={navigation.goBack} />}
      hero={
        <GardenHero
          illustrations={['foliage', 'herb', 'fruiting', 'flower', 'tree']}
          reservedHeight={625}
        />
      }
      footer={
        <>
          {displayedStatus && <StatusBanner status={displayedStatus} />}
          {renderMainButton()}
          <Button
            variant="text"
            label={translate(activeRequest === 'restore' ? 'paywall.restoring' : 'paywall.restore')}
            isBusy={activeRequest === 'restore'}
            isDisabled={activeRequest === 'purchase'}
            onPress={() => sendRequest('restore')}
          />
        </>
      }
    >
      <HeroHeading title={translate('paywall.title')} message={translate('paywall.subtitle')} />
      <RowGroup>
        {PRO_FEATURES.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            title={translate(`paywall.${id}.title`)}
            subtitle={translate(`paywall.${id}.message`)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textSecondary" isCentered>
        {translate('paywall.promise')}
      </AppText>
    </ScrollScreen>
  );
}
