import { useServices } from '../../contexts/ServicesContext';
import { ARCHIVE_MIME_TYPE, type SharedArchive } from '../../services/backup/shareArchive';
import { countMedia, listMediaPhrases } from '../../services/backup/summary';
import { openShareSheet } from '../../services/sharing/sharedFiles';
import { formatFileSize } from '../../services/text/fileSize';
import { formatList } from '../../services/text/format';
import { AppButton } from '../ui/AppButton';
import { ListCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { navigateBack } from '../ui/navigation';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { useAsyncAction } from '../ui/useAsyncAction';

interface SharedArchiveScreenProps {
  archive: SharedArchive;
  title: string;
  message: string;
}

/** Shown after the share sheet closes, which does not tell whether the file went anywhere. */
export function SharedArchiveScreen({ archive, title, message }: SharedArchiveScreenProps) {
  const services = useServices();
  const { runAction, errorMessage } = useAsyncAction();
  const missingMedia = formatList(listMediaPhrases(countMedia(archive.missingMediaItems)));
  return (
    <Screen
      footerVariant="plain"
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <AppButton label="Done" onPress={navigateBack} />
          <AppButton
            variant="text"
            label="Share again"
            onPress={() =>
              runAction(() => openShareSheet(services, archive.uri, ARCHIVE_MIME_TYPE))
            }
          />
        </>
      }
    >
      <EmptyState icon="check-bold" tone="success" title={title} message={message} />
      {!!missingMedia && (
        <Notice tone="attention">{missingMedia} left out: no longer on this phone.</Notice>
      )}
      <ListCard>
        <ListRow
          icon="folder-zip-outline"
          title={archive.fileName}
          description={formatFileSize(archive.size)}
        />
      </ListCard>
    </Screen>
  );
}
