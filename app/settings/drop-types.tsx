import { useState } from 'react';

import { DropTypeSuggestions } from '../../components/pickers/DropTypeSuggestions';
import { NewDropTypeSheet } from '../../components/settings/NewDropTypeSheet';
import { DropTypeRow } from '../../components/settings/DropTypeRow';
import { AppButton } from '../../components/ui/AppButton';
import { ListCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectDropTypes } from '../../contexts/store/selectors';

export default function DropTypesRoute() {
  const dropTypes = useAppSelector(selectDropTypes);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      header={<ScreenHeader title="Drop types" />}
      footerVariant="plain"
      footer={<AppButton icon="plus" label="New type" onPress={() => setIsAdding(true)} />}
    >
      {dropTypes.length === 0 ? (
        <EmptyState
          icon="shape-outline"
          title="No drop types yet"
          message="A type says what a drop serves, such as a desk, a camera or an access point."
        />
      ) : (
        <ListCard>
          {dropTypes.map((dropType) => (
            <DropTypeRow key={dropType.id} dropType={dropType} />
          ))}
        </ListCard>
      )}
      <DropTypeSuggestions />
      {isAdding && <NewDropTypeSheet onDismiss={() => setIsAdding(false)} />}
    </Screen>
  );
}
