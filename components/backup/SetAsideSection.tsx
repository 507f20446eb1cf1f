import { useServices } from '../../contexts/ServicesContext';
import type { SetAsideFile } from '../../services/backup/rawData';
import { shareRawData } from '../../services/backup/shareArchive';
import { formatDayAndTime } from '../../services/text/dates';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ErrorNotice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { useAsyncAction } from '../ui/useAsyncAction';

export function SetAsideSection({ files }: { files: readonly SetAsideFile[] }) {
  const services = useServices();
  const { runAction, errorMessage } = useAsyncAction();
  if (files.length === 0) return null;
  const shareFile = (file: SetAsideFile) =>
    runAction(() => shareRawData(services, (uri) => services.fileSystem.copyFile(file.uri, uri)));
  return (
    <>
      <SectionHeader title="Data that could not be read" />
      <ListCard>
        {files.map((file) => (
          <ListRow
            key={file.uri}
            icon="database-alert-outline"
            title={`Set aside ${formatDayAndTime(file.createdAt, services.clock.now())}`}
            description="Share it with someone who can repair it"
            trailing={<Icon name="tray-arrow-up" size={20} />}
            onPress={() => shareFile(file)}
          />
        ))}
      </ListCard>
      <ErrorNotice message={errorMessage} />
    </>
  );
}
