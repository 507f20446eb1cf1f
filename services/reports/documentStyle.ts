import { format } from 'date-fns/format';

/** Documents are printed on white paper, so they do not follow the app's light or dark theme. */
export const DOCUMENT_COLORS = {
  navy: '#0E1F3D',
  onNavy: '#FFFFFF',
  onNavyMuted: '#B9C7E0',
  onNavyProgress: '#5FD896',
  navyTrack: '#33456A',
  text: '#0E1726',
  mutedText: '#434F63',
  faintText: '#7A8699',
  rule: '#D9DFE8',
  headerFill: '#E9EDF3',
  panel: '#F3F5F8',
  progress: '#0B4FC4',
  progressFill: '#DFEAFF',
  complete: '#0B6B3A',
  completeFill: '#D9F3E3',
  attention: '#8A3F00',
  attentionFill: '#FFE9CC',
};

export function formatDocumentDate(date: Date): string {
  return format(date, 'MMMM d, yyyy');
}
