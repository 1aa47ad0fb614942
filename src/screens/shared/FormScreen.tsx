import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { DiscardDialog } from '../../components/ui/DiscardDialog';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import type { FormLifecycle } from '../../hooks/useFormLifecycle';
import { useAppNavigation } from '../routes';

interface Props {
  title: string;
  form: FormLifecycle;
  saveLabel: string;
  onSave(): void;
  /** Shown under the save button. */
  secondaryButton?: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  title,
  form: { scrollRef, isSaving, discardPrompt },
  saveLabel,
  onSave,
  secondaryButton,
  children,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={<ScreenHeader title={title} exitKind="close" onExit={navigation.goBack} />}
      footer={
        <>
          <Button label={saveLabel} isBusy={isSaving} onPress={onSave} />
          {secondaryButton}
        </>
      }
    >
      {children}
      <DiscardDialog {...discardPrompt} />
    </ScrollScreen>
  );
}
