import { formatCount, formatNumber } from '../../text/format';
import type { ProjectReport } from '../reportData';
import { wrapList, wrapText } from '../wrapText';
import { renderLines } from './html';
import {
  CABLE_ID_TEXT,
  LINE_HEIGHT,
  PHOTO_HEIGHT,
  PHOTO_ROW_SPACING,
  PHOTO_WIDTH,
  SMALL_TEXT,
} from './pageLayout';
import type { Block, BlockGroup } from './paginate';
import type { ReportPhoto, ReportPhotos } from './reportPhotos';
import { buildSectionTitle } from './tables';

const PHOTOS_PER_ROW = 2;

/** A photo of a rack can be linked to hundreds of drops. */
const MAX_CAPTION_DROP_COUNT = 6;

/** Names the IDF and the location, when all drops of the photo share them. */
function describePhoto({ drops, caption }: ReportPhoto, { idfSections }: ProjectReport): string {
  const [firstDrop] = drops;
  const isShared = (field: 'idfId' | 'location') =>
    drops.every((drop) => drop[field] === firstDrop?.[field]);
  const idfName = idfSections.find(({ id }) => id === firstDrop?.idfId)?.name;
  const parts = [
    isShared('idfId') && idfName,
    isShared('location') && firstDrop?.location,
    caption,
  ];
  return parts.filter(Boolean).join(' · ');
}

function buildFigure(photo: ReportPhoto, report: ProjectReport): Block {
  const cableIds = photo.drops.slice(0, MAX_CAPTION_DROP_COUNT).flatMap((drop) => drop.cableIds);
  const omittedCount = photo.drops.length - MAX_CAPTION_DROP_COUNT;
  if (omittedCount > 0) cableIds.push(`and ${formatCount(omittedCount, 'more drop')}`);
  const idLines = wrapList(cableIds, PHOTO_WIDTH, CABLE_ID_TEXT);
  const textLines = wrapText(describePhoto(photo, report), PHOTO_WIDTH, SMALL_TEXT);
  const image = photo.dataUri ? `<img src="${photo.dataUri}" alt="">` : 'Photo not available';
  const caption = `<code>${renderLines(idLines)}</code><p>${renderLines(textLines)}</p>`;
  return {
    html: `<figure><div>${image}</div><figcaption>${caption}</figcaption></figure>`,
    height: PHOTO_HEIGHT + (idLines.length + textLines.length) * LINE_HEIGHT + PHOTO_ROW_SPACING,
  };
}

export function buildPhotoGrid(
  report: ProjectReport,
  { photos, linkedCount }: ReportPhotos,
): BlockGroup[] {
  if (photos.length === 0) return [];
  const rows: Block[] = [];
  for (let start = 0; start < photos.length; start += PHOTOS_PER_ROW) {
    const figures = photos
      .slice(start, start + PHOTOS_PER_ROW)
      .map((photo) => buildFigure(photo, report));
    const height = Math.max(...figures.map((figure) => figure.height));
    const figuresHtml = figures.map((figure) => figure.html).join('');
    rows.push({
      html: `<div class="photos" style="height:${height}px">${figuresHtml}</div>`,
      height,
    });
  }
  const detail =
    linkedCount > photos.length
      ? `The newest ${formatNumber(photos.length)} of ${formatCount(linkedCount, 'photo')}`
      : formatCount(linkedCount, 'photo');
  return [
    {
      heading: buildSectionTitle('Photos', detail),
      continuedHeading: buildSectionTitle('Photos', 'Continued'),
      rows,
      closingHtml: '',
    },
  ];
}
