import { toggleStage } from '../../contexts/store/dropThunks';
import { useAppDispatch } from '../../contexts/store/hooks';
import { formatCableIds } from '../../services/drops/cableIds';
import { isComplete } from '../../services/drops/completion';
import type { Drop } from '../../services/models/entities';
import { showErrorToast } from '../ui/toast';
import { StageButtons } from './StageButtons';

interface DropStageButtonsProps {
  drop: Drop;
  disabled: boolean;
  onLongPress?: () => void;
}

/** The stage buttons of a stored drop. A tap saves at once. */
export function DropStageButtons({ drop, ...buttonProps }: DropStageButtonsProps) {
  const dispatch = useAppDispatch();
  return (
    <StageButtons
      {...buttonProps}
      values={drop}
      subject={formatCableIds(drop.cableIds)}
      isComplete={isComplete(drop)}
      onToggle={(stage) =>
        void dispatch(toggleStage(drop.projectId, drop.id, stage)).catch(showErrorToast)
      }
    />
  );
}
