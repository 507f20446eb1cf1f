import { drawCircle, drawElement, drawGroup, drawLine, drawRect, drawRepeated } from './svg';

export const CABLE_COLORS = {
  blue: '#1f6fe0',
  yellow: '#f0bf1c',
  green: '#21a35f',
  white: '#dfe3e8',
};

export const SHADOW = { style: 'filter: drop-shadow(4px 10px 9px #0008)' };

/** A round cable: a dark edge, the jacket and a highlight. */
export function drawCable(path: string, color: string, width: number): string {
  return drawGroup({ 'stroke-linecap': 'round' }, [
    drawLine(path, color, width, { style: 'filter: brightness(0.5)' }),
    drawLine(path, color, width * 0.7),
    drawLine(path, '#fff', width * 0.2, {
      opacity: 0.32,
      transform: `translate(${-width * 0.12} ${-width * 0.12})`,
    }),
  ]);
}

/** An RJ45 jack in a 100 × 100 square at `x`, `y`, scaled to `size`. */
export function drawJack(x: number, y: number, size: number, color: string): string {
  return drawGroup({ transform: `translate(${x} ${y}) scale(${size / 100})` }, [
    drawRect([0, 0, 100, 100], color, { rx: 6, stroke: '#0005', 'stroke-width': 2 }),
    drawRect([3, 2, 94, 4], '#fff4', { rx: 2 }),
    drawElement('path', { d: 'M14 18h72v48H70v9H62v10H38V75h-8v-9H14z', fill: '#07090c' }),
    drawRepeated(8, (index) => drawRect([23 + index * 7.2, 19, 3, 19], '#d9ae4a')),
  ]);
}

export function drawScrew(x: number, y: number, radius: number, color = '#aab0b8'): string {
  const slot = `M${x - radius * 0.7} ${y + radius * 0.2}l${radius * 1.4} ${-radius * 0.4}`;
  return [
    drawCircle(x + 1, y + 1.5, radius + 1, '#0005'),
    drawCircle(x, y, radius, color),
    drawLine(slot, '#0008', radius * 0.24),
  ].join('');
}

/** Darkens the corners and lights the center, as a phone's flash does. */
export function drawLighting(width: number, height: number): string {
  const stops = [
    drawElement('stop', { offset: 0, 'stop-color': '#fff6e6', 'stop-opacity': 0.1 }),
    drawElement('stop', { offset: 0.5, 'stop-color': '#000', 'stop-opacity': 0 }),
    drawElement('stop', { offset: 1, 'stop-color': '#000', 'stop-opacity': 0.5 }),
  ];
  return (
    drawElement('radialGradient', { id: 'lighting', cx: 0.45, cy: 0.42, r: 0.8 }, stops.join('')) +
    drawRect([0, 0, width, height], 'url(#lighting)')
  );
}
