import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { PropsWithChildren, ReactNode } from 'react';

import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface StepScreenProps {
  title: string;
  subtitle: string;
  onBack: () => void;
  footer: ReactNode;
}

/** A later step of an import. The system's back gesture returns to the step before it. */
export function StepScreen({
  title,
  subtitle,
  onBack,
  footer,
  children,
}: PropsWithChildren<StepScreenProps>) {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') onBack();
    else navigation.dispatch(action);
  });
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} onNavigate={onBack} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
