import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { listSnapshots, type SnapshotSummary } from '../../services/backup/openSnapshot';
import { listSetAsideFiles, type SetAsideFile } from '../../services/backup/rawData';

interface SnapshotListing {
  status: 'loading' | 'loaded' | 'failed';
  snapshots: SnapshotSummary[];
  setAsideFiles: SetAsideFile[];
}

const NO_FILES = { snapshots: [], setAsideFiles: [] };

export function useSnapshotList(): SnapshotListing {
  const { fileSystem } = useServices();
  const [list, setList] = useState<SnapshotListing>({ status: 'loading', ...NO_FILES });

  useEffect(() => {
    Promise.all([listSnapshots(fileSystem), listSetAsideFiles(fileSystem)]).then(
      ([snapshots, setAsideFiles]) => setList({ status: 'loaded', snapshots, setAsideFiles }),
      () => setList({ status: 'failed', ...NO_FILES }),
    );
  }, [fileSystem]);

  return list;
}
