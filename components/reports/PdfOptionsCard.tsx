import { useAppSelector } from '../../contexts/store/hooks';
import { selectMediaItems } from '../../contexts/store/selectors';
import type { PdfOptions } from '../../services/reports/exportFiles';
import { listLinkedPhotos, MAX_REPORT_PHOTO_COUNT } from '../../services/reports/pdf/reportPhotos';
import { formatCount } from '../../services/text/format';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';

interface PdfOptionsCardProps {
  projectId: string;
  value: PdfOptions;
  onChange: (options: PdfOptions) => void;
  disabled: boolean;
}

function describePhotos(linkedCount: number): string {
  if (linkedCount === 0) return 'No photo is linked to a drop yet';
  const photos = formatCount(linkedCount, 'linked photo');
  return linkedCount > MAX_REPORT_PHOTO_COUNT
    ? `The newest ${MAX_REPORT_PHOTO_COUNT} of ${photos}`
    : `${photos}, limit ${MAX_REPORT_PHOTO_COUNT}`;
}

export function PdfOptionsCard({ projectId, value, onChange, disabled }: PdfOptionsCardProps) {
  const mediaItems = useAppSelector((state) => selectMediaItems(state, projectId));
  const getSwitchProps = (option: keyof PdfOptions) => ({
    value: value[option],
    onChange: (isOn: boolean) => onChange({ ...value, [option]: isOn }),
    disabled,
  });
  return (
    <Card>
      <SwitchRow
        icon="format-list-bulleted"
        title="List every drop"
        {...getSwitchProps('listEveryDrop')}
      />
      <SwitchRow
        icon="note-text-outline"
        title="Include notes"
        {...getSwitchProps('includeNotes')}
      />
      <SwitchRow
        icon="camera-outline"
        title="Include photos"
        description={describePhotos(listLinkedPhotos(mediaItems).length)}
        {...getSwitchProps('includePhotos')}
      />
    </Card>
  );
}
