import { CABLE_COLORS, drawCable, drawJack, drawLighting, drawScrew, SHADOW } from './hardware';
import {
  defineGradient,
  drawElement,
  drawGroup,
  drawRect,
  drawRepeated,
  drawText,
  MONO_FONT,
} from './svg';

const LABEL_STYLE = { 'font-family': MONO_FONT, 'font-weight': 600, fill: '#15181d' };
const PORTS_PER_ROW = 12;

function formatCableId(cableNumber: number): string {
  return `2A-${String(cableNumber).padStart(3, '0')}`;
}

function getPortX(portIndex: number): number {
  return 150 + portIndex * 84 + Math.floor(portIndex / 6) * 26;
}

function drawPanelRow(y: number, firstCableNumber: number): string {
  return drawGroup(SHADOW, [
    drawRect([20, y, 1300, 180], 'url(#panel)', { rx: 6 }),
    drawScrew(70, y + 36, 15),
    drawScrew(70, y + 144, 15),
    drawRepeated(PORTS_PER_ROW, (index) => [
      drawRect([getPortX(index) - 4, y + 24, 82, 32], '#f4f4ef'),
      drawText(
        formatCableId(firstCableNumber + index),
        [getPortX(index) + 37, y + 47],
        19,
        LABEL_STYLE,
      ),
      drawJack(getPortX(index), y + 72, 74, CABLE_COLORS.blue),
    ]),
  ]);
}

function drawPatchCord(portIndex: number, rowY: number, length: number, color: string): string {
  const x = getPortX(portIndex) + 37;
  return drawGroup(SHADOW, [
    drawRect([x - 28, rowY + 83, 56, 46], '#cfd8e0', { rx: 5, opacity: 0.9 }),
    drawCable(`M${x} ${rowY + 120}c-4 60 26 ${length * 0.6} 8 ${length}`, color, 21),
    drawRect([x - 22, rowY + 92, 44, 58], color, { rx: 12, stroke: '#0005', 'stroke-width': 2 }),
    drawRepeated(3, (index) => drawRect([x - 15, rowY + 118 + index * 9, 30, 3], '#0004')),
  ]);
}

export function drawPatchPanel(): string[] {
  const { blue, yellow, green } = CABLE_COLORS;
  const lowerCordColors = [blue, blue, null, null, null, null, green, yellow];
  return [
    defineGradient('panel', ['#3b4048', '#23272d', '#191c21']),
    drawRect([0, 0, 1200, 900], '#0b0d10'),
    drawGroup({ transform: 'rotate(-3 600 450)' }, [
      drawRect([30, -60, 80, 1040], '#2b2f36'),
      drawRepeated(20, (index) => drawRect([58, index * 54 - 40, 24, 24], '#060708')),
      drawPanelRow(90, 1),
      drawPanelRow(490, 13),
      drawRepeated(PORTS_PER_ROW, (index) => drawPatchCord(index, 90, 190, blue)),
      drawRect([20, 365, 1300, 105], 'url(#panel)', { rx: 8, ...SHADOW }),
      drawRepeated(2, (index) => drawRect([130, 392 + index * 48, 1200, 3], '#0008')),
      ...lowerCordColors.map((color, index) =>
        color ? drawPatchCord(index, 490, 220, color) : '',
      ),
      drawRect([20, 790, 1300, 170], 'url(#panel)', { rx: 8, ...SHADOW }),
    ]),
    drawLighting(1200, 900),
  ];
}

function drawLabelStrip(y: number, firstCableNumber: number): string {
  return drawGroup({}, [
    drawRect([435, y, 330, 56], '#fff', { rx: 5, stroke: '#b9b9b2', 'stroke-width': 3 }),
    drawRepeated(2, (index) =>
      drawText(
        formatCableId(firstCableNumber + index),
        [518 + index * 164, y + 40],
        34,
        LABEL_STYLE,
      ),
    ),
  ]);
}

export function drawFaceplate(): string[] {
  const wallTexture =
    drawElement('feTurbulence', { type: 'fractalNoise', baseFrequency: 0.05, numOctaves: 2 }) +
    drawElement('feColorMatrix', { type: 'saturate', values: 0 });
  return [
    defineGradient('wall', ['#bfd0d6', '#9db1ba']),
    defineGradient('plate', ['#fdfdf9', '#e4e4dc']),
    drawElement('filter', { id: 'texture' }, wallTexture),
    drawRect([0, 0, 1200, 900], 'url(#wall)'),
    drawRect([0, 0, 1200, 900], '#000', { filter: 'url(#texture)', opacity: 0.14 }),
    drawGroup({ transform: 'rotate(1.5 600 450)' }, [
      drawRect([375, 85, 450, 730], 'url(#plate)', { rx: 22, ...SHADOW }),
      drawRect([391, 101, 418, 698], 'none', { rx: 14, stroke: '#0001', 'stroke-width': 4 }),
      drawScrew(600, 148, 17, '#efefe8'),
      drawScrew(600, 752, 17, '#efefe8'),
      drawLabelStrip(205, 15),
      drawLabelStrip(639, 17),
      drawRepeated(4, (index) =>
        drawJack(
          453 + (index % 2) * 164,
          295 + Math.floor(index / 2) * 180,
          130,
          CABLE_COLORS.blue,
        ),
      ),
    ]),
    drawLighting(1200, 900),
  ];
}
