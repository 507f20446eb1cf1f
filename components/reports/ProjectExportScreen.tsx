import { useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectProjectStats } from '../../contexts/store/selectors';
import { usePreference } from '../../contexts/usePreference';
import type { DropStats } from '../../services/drops/stats';
import { DEFAULT_PDF_OPTIONS } from '../../services/reports/exportFiles';
import { defineProjectPreference } from '../../services/storage/preferences';
import { formatCount } from '../../services/text/format';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ExportFooter } from './ExportFooter';
import { FormatPicker, type ProjectFormat } from './FormatPicker';
import { PdfOptionsCard } from './PdfOptionsCard';
import { useExport } from './useExport';

function describeContents(format: ProjectFormat, stats: DropStats): string | null {
  if (stats.dropCount === 0) {
    const contents = format === 'labels' ? 'the list has only its headers' : 'every total is zero';
    return `This project has no drops yet, so ${contents}.`;
  }
  if (format === 'workbook') {
    return `${formatCount(stats.dropCount, 'drop')}, with their notes. The office can change stages, locations and notes, and you can import the file again.`;
  }
  if (format === 'labels') {
    return `${formatCount(stats.cableCount, 'label')} in a CSV file, with cable ID, IDF, type and location.`;
  }
  return null;
}

export function ProjectExportScreen() {
  const { id: projectId, name } = useProject();
  const stats = useAppSelector((state) => selectProjectStats(state, projectId));
  const [format, setFormat] = useState<ProjectFormat>('pdf');
  // Remembered, so that notes once left out of a client's report stay out of the next one.
  const [pdfOptions, setPdfOptions] = usePreference(
    defineProjectPreference(projectId, 'pdfOptions', DEFAULT_PDF_OPTIONS),
  );
  const controller = useExport(
    format === 'pdf' ? { format, projectId, ...pdfOptions } : { format, projectId },
  );
  const description = describeContents(format, stats);

  return (
    <Screen
      header={<ScreenHeader title="Export" subtitle={name} />}
      footer={<ExportFooter controller={controller} />}
      footerVariant="plain"
    >
      <FormatPicker value={format} onChange={setFormat} disabled={controller.isPending} />
      {format === 'pdf' && (
        <PdfOptionsCard
          projectId={projectId}
          value={pdfOptions}
          onChange={setPdfOptions}
          disabled={controller.isPending}
        />
      )}
      {description !== null && <Notice tone="neutral">{description}</Notice>}
    </Screen>
  );
}
