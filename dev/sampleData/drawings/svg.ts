type Attributes = Record<string, string | number>;

export const SANS_FONT = 'IBM Plex Sans';
export const MONO_FONT = 'IBM Plex Mono';

export function drawElement(name: string, attributes: Attributes, content = ''): string {
  const attributeText = Object.entries(attributes).map(([key, value]) => `${key}="${value}"`);
  return `<${name} ${attributeText.join(' ')}>${content}</${name}>`;
}

export function drawRect(
  [x, y, width, height]: readonly [number, number, number, number],
  fill: string,
  attributes: Attributes = {},
): string {
  return drawElement('rect', { x, y, width, height, fill, ...attributes });
}

export function drawCircle(cx: number, cy: number, r: number, fill: string): string {
  return drawElement('circle', { cx, cy, r, fill });
}

export function drawLine(d: string, stroke: string, width: number, attributes: Attributes = {}) {
  return drawElement('path', { d, stroke, 'stroke-width': width, fill: 'none', ...attributes });
}

/** Centered on `x`, unless `attributes` has a `text-anchor`. */
export function drawText(
  text: string,
  [x, y]: readonly [number, number],
  size: number,
  attributes: Attributes = {},
): string {
  const defaults = { x, y, 'font-size': size, 'font-family': SANS_FONT, 'text-anchor': 'middle' };
  return drawElement('text', { ...defaults, ...attributes }, text);
}

export function drawGroup(attributes: Attributes, parts: readonly string[]): string {
  return drawElement('g', attributes, parts.join(''));
}

export function drawRepeated(count: number, drawItem: (index: number) => string | string[]) {
  return Array.from({ length: count }, (_, index) => drawItem(index))
    .flat()
    .join('');
}

/** A top-to-bottom gradient through evenly spaced `colors`. Fill with `url(#id)`. */
export function defineGradient(id: string, colors: readonly string[]): string {
  const stops = colors.map((color, index) =>
    drawElement('stop', { offset: index / (colors.length - 1), 'stop-color': color }),
  );
  return drawElement('linearGradient', { id, x2: 0, y2: 1 }, stops.join(''));
}
