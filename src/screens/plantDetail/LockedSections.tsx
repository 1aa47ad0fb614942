import type { ReactElement } from 'react';
import { LockedRow } from '../../components/ui/LockedRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../routes';

const LOCKED_SECTIONS = [
  { icon: 'bar-chart-outline', titleKey: 'plan.title', messageKey: 'locked.plan' },
  { icon: 'leaf-outline', titleKey: 'history.leafLogs.title', messageKey: 'locked.leafLogs' },
  { icon: 'document-text-outline', titleKey: 'history.notes.title', messageKey: 'locked.notes' },
  { icon: 'time-outline', titleKey: 'history.stageEvents.title', messageKey: 'locked.stageEvents' },
] as const;

export function LockedSections(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Section title={translate('paywall.title')}>
      <RowGroup>
        {LOCKED_SECTIONS.map(({ icon, titleKey, messageKey }) => (
          <LockedRow
            key={titleKey}
            icon={icon}
            title={translate(titleKey)}
            message={translate(messageKey)}
            onPress={() => navigation.navigate('Paywall')}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
