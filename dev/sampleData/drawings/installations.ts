import { createRandom } from '../random';
import { CABLE_COLORS, drawCable, drawJack, drawLighting, drawScrew, SHADOW } from './hardware';
import {
  defineGradient,
  drawCircle,
  drawGroup,
  drawLine,
  drawRect,
  drawRepeated,
  drawText,
} from './svg';

const WIRE_COLOR = '#c9ced4';

function drawBundle(y: number, color: string, cableCount: number): string {
  const random = createRandom(`bundle${y}`);
  const getSag = () => Math.round(random.nextFraction() * 16 - 8);
  return drawGroup(SHADOW, [
    drawRepeated(cableCount, (index) => {
      const curve = `c250 ${getSag()} 450 ${getSag()} 750 0s500 ${getSag()} 750 0`;
      return drawCable(`M-150 ${y + index * 11}${curve}`, color, 15);
    }),
    drawRepeated(4, (index) =>
      drawRect([70 + index * 330 + (y % 70), y - 11, 28, cableCount * 11 + 11], '#15171a', {
        rx: 7,
      }),
    ),
  ]);
}

export function drawCableTray(): string[] {
  return [
    defineGradient('deck', ['#565b62', '#80868d', '#6b7178', '#3c4046']),
    defineGradient('duct', ['#7d848c', '#e2e6ea', '#a2a9b1', '#4c5158']),
    drawRepeated(9, (index) => drawRect([0, index * 100, 1200, 100], 'url(#deck)')),
    drawGroup({ transform: 'rotate(-14 600 450)' }, [
      drawRect([-200, -20, 1600, 170], 'url(#duct)', SHADOW),
      drawRepeated(14, (index) => drawLine(`M${index * 110 - 150} -20q34 85 10 170`, '#0004', 4)),
      drawLine('M-200 810h1600', '#a3261c', 34, SHADOW),
      drawRepeated(2, (index) => drawRect([230 + index * 680, 240, 44, 480], '#9aa1a9', SHADOW)),
      drawBundle(320, CABLE_COLORS.blue, 9),
      drawBundle(438, CABLE_COLORS.blue, 7),
      drawBundle(532, CABLE_COLORS.yellow, 4),
      drawBundle(594, CABLE_COLORS.green, 4),
      drawGroup(SHADOW, [
        drawRepeated(13, (index) =>
          drawLine(`M${index * 120 - 130} 272l16 26v356l-16 26`, WIRE_COLOR, 6),
        ),
        ...[272, 298, 425, 525, 654, 680].map((y) => drawLine(`M-200 ${y}h1600`, WIRE_COLOR, 6)),
      ]),
    ]),
    drawLighting(1200, 900),
  ];
}

function getRackPortX(portIndex: number): number {
  return 232 + portIndex * 17.6 + Math.floor(portIndex / 6) * 5;
}

/** A patch panel above a switch, with a short cord on each of the first `cordCount` ports. */
function drawRackSection(y: number, cordCount: number): string {
  const { blue, yellow, green } = CABLE_COLORS;
  const getCordColor = (index: number) => (index < 16 ? blue : index < 21 ? yellow : green);
  return drawGroup({}, [
    drawRect([180, y, 540, 58], '#24282e', { rx: 3, ...SHADOW }),
    drawRect([228, y + 8, 446, 10], '#eeeee8'),
    drawRect([180, y + 66, 540, 62], 'url(#switch)', { rx: 3, ...SHADOW }),
    ...[y + 29, y + 97].flatMap((screwY) => [drawScrew(198, screwY, 6), drawScrew(702, screwY, 6)]),
    drawRepeated(24, (index) => [
      drawJack(getRackPortX(index), y + 26, 16, '#3d434b'),
      drawJack(getRackPortX(index), y + 90, 16, '#8b929b'),
      drawCircle(getRackPortX(index) + 8, y + 117, 2.6, index < cordCount ? '#48ff86' : '#4a5058'),
    ]),
    drawRepeated(cordCount, (index) =>
      drawCable(`M${getRackPortX(index) + 8} ${y + 35}c9 18 9 46 0 63`, getCordColor(index), 9),
    ),
    drawRect([180, y + 136, 540, 34], '#17191d', { rx: 3 }),
  ]);
}

export function drawRack(): string[] {
  return [
    defineGradient('backboard', ['#d9c39a', '#bfa372']),
    defineGradient('switch', ['#c3c9d0', '#8e959e']),
    drawRect([0, 0, 900, 1200], 'url(#backboard)'),
    drawRepeated(22, (index) =>
      drawLine(`M${index * 43} 0q${(index % 5) * 14} 500 -8 1200`, '#7a5a2418', 9),
    ),
    drawRect([0, 1120, 900, 80], '#6c7076'),
    drawRect([190, 170, 520, 970], '#0c0e11', { opacity: 0.88 }),
    drawGroup(SHADOW, [
      drawRepeated(10, (index) => [
        drawCable(
          `M${290 + index * 10} -10C${290 + index * 10} 130 ${88 + index * 8} 60 ${88 + index * 8} 260V900`,
          CABLE_COLORS.blue,
          12,
        ),
        drawCable(
          `M${610 - index * 10} -10C${610 - index * 10} 130 ${812 - index * 8} 60 ${812 - index * 8} 260V720`,
          index < 3 ? CABLE_COLORS.yellow : CABLE_COLORS.blue,
          12,
        ),
      ]),
      drawRepeated(5, (index) => drawRect([79, 270 + index * 150, 92, 22], '#15171a', { rx: 5 })),
      drawRepeated(4, (index) => drawRect([729, 270 + index * 146, 92, 22], '#15171a', { rx: 5 })),
    ]),
    drawGroup(SHADOW, [
      drawRect([172, 150, 48, 1010], '#1b1e23'),
      drawRect([680, 150, 48, 1010], '#1b1e23'),
      drawRect([172, 150, 556, 62], '#1b1e23'),
      drawRect([140, 1140, 620, 30], '#1b1e23'),
    ]),
    drawRect([390, 162, 120, 38], '#f6f6f0'),
    drawText('IDF-2', [450, 192], 30, { 'font-weight': 600 }),
    ...[24, 24, 19, 8].map((cordCount, index) => drawRackSection(230 + index * 182, cordCount)),
    drawRect([180, 1000, 540, 115], '#2a2e35', { rx: 5, ...SHADOW }),
    drawRepeated(18, (index) => drawRect([225 + index * 16, 1024, 7, 68], '#101215', { rx: 3 })),
    drawRect([560, 1032, 110, 50], '#5fc4ff', { rx: 4 }),
    drawText('120 V', [615, 1066], 26, { fill: '#06304d', 'font-weight': 600 }),
    drawLighting(900, 1200),
  ];
}
