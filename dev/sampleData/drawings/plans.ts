import { CORRIDOR, PLAN_HEIGHT, PLAN_ROOMS, PLAN_WIDTH, type PlanRoom } from '../planLayout';
import { drawGroup, drawLine, drawRect, drawRepeated, drawText } from './svg';

const INK = '#2b2f36';
const FAINT_INK = '#b4bac3';
const DOOR_WIDTH = 84;

function drawTitleBlock(
  [x, y, width]: readonly [number, number, number],
  title: string,
  sheetNumber: string,
  color: string,
): string {
  const leftAligned = { 'text-anchor': 'start' };
  return drawGroup({ fill: color }, [
    drawRect([x, y, width, 120], 'none', { stroke: color, 'stroke-width': 3 }),
    drawLine(`M${x + width - 240} ${y}v120`, color, 3),
    drawText('NORTHGATE HIGH SCHOOL', [x + 28, y + 46], 26, leftAligned),
    drawText(title, [x + 28, y + 92], 36, { ...leftAligned, 'font-weight': 600 }),
    drawText(sheetNumber, [x + width - 120, y + 80], 54, { 'font-weight': 600 }),
  ]);
}

function drawFurniture({ usage, x, y, width }: PlanRoom): string {
  const outline = { stroke: FAINT_INK, 'stroke-width': 2 };
  if (usage === 'Exit') {
    return drawRepeated(9, (index) =>
      drawRect([x + 210 + index * 30, y + 250, 30, 100], 'none', outline),
    );
  }
  const top = usage === 'Telecom' ? y + 40 : y + 280;
  return drawRepeated(3, (index) =>
    drawRect([x + width / 2 - 125 + index * 90, top, 70, 44], 'none', outline),
  );
}

function drawRoom(room: PlanRoom): string {
  const { x, y, width, height } = room;
  const isLeft = x < CORRIDOR.x;
  const innerX = isLeft ? x + width : x;
  const outerX = isLeft ? x : x + width;
  const swing = isLeft ? -DOOR_WIDTH : DOOR_WIDTH;
  const hingeY = y + height - 28;
  const doorArc = `a${DOOR_WIDTH} ${DOOR_WIDTH} 0 0 ${isLeft ? 1 : 0} ${-swing} ${-DOOR_WIDTH}`;
  return drawGroup({ fill: INK }, [
    drawFurniture(room),
    drawRect([x, y, width, height], 'none', { stroke: INK, 'stroke-width': 9 }),
    drawRect([innerX - 6, hingeY - DOOR_WIDTH, 12, DOOR_WIDTH], '#fff'),
    drawLine(`M${innerX} ${hingeY}h${swing}${doorArc}`, '#6a717c', 2.5),
    drawRect([outerX - 6, y + 105, 12, 160], '#fff', { stroke: INK, 'stroke-width': 2 }),
    drawText(room.usage.toUpperCase(), [x + width / 2, y + 178], 32, { fill: '#565d68' }),
    drawText(room.location.replace('Room ', ''), [x + width / 2, y + 232], 48, {
      'font-weight': 600,
    }),
  ]);
}

export function drawFloorPlan(): string[] {
  const centerX = CORRIDOR.x + CORRIDOR.width / 2;
  const bottomY = CORRIDOR.y + CORRIDOR.height;
  const trayPath = `M${CORRIDOR.x - 90} ${bottomY - 300}H${centerX - 55}V${CORRIDOR.y + 60}`;
  return [
    drawRect([0, 0, PLAN_WIDTH, PLAN_HEIGHT], '#fff'),
    drawLine(`M${CORRIDOR.x} ${CORRIDOR.y}h${CORRIDOR.width}`, INK, 9),
    drawLine(trayPath, FAINT_INK, 8, { 'stroke-dasharray': '26 14' }),
    ...PLAN_ROOMS.map(drawRoom),
    drawText('EAST CORRIDOR', [0, 0], 28, {
      fill: '#565d68',
      transform: `translate(${centerX + 20} ${bottomY - 220}) rotate(-90)`,
    }),
    drawTitleBlock([90, 2010, 1220], 'LEVEL 2, EAST WING: TELECOM PLAN', 'T-102', INK),
  ];
}

export function drawRiser(): string[] {
  const color = '#eaf2ff';
  const getFloorY = (level: number) => 960 - level * 150;
  const drawCloset = (name: string, x: number, level: number) => [
    drawRect([x, getFloorY(level) - 105, 220, 85], '#164a94', { stroke: color, 'stroke-width': 4 }),
    drawText(name, [x + 110, getFloorY(level) - 49], 38, { 'font-weight': 600 }),
  ];
  return [
    drawRect([0, 0, 1600, 1200], '#164a94'),
    drawRepeated(40, (index) =>
      drawLine(`M${index * 40} 0v1200M0 ${index * 40}h1600`, '#ffffff12', 1),
    ),
    drawRect([40, 40, 1520, 1120], 'none', { stroke: color, 'stroke-width': 4 }),
    drawGroup({ fill: color }, [
      drawRepeated(6, (level) => [
        drawLine(`M90 ${getFloorY(level)}h1420`, color, 2, { 'stroke-dasharray': '30 8 4 8' }),
        drawText(level === 0 ? 'BASEMENT' : `LEVEL ${level}`, [170, getFloorY(level) - 16], 28),
      ]),
      drawRepeated(5, (index) => {
        const y = getFloorY(index + 1) - 62;
        return [
          drawLine(`M${590 - index * 38} ${getFloorY(0) - 105}V${y}H1020`, color, 4),
          drawText('12-STRAND OM4', [830, y - 14], 24),
          drawRepeated(3, (run) =>
            drawLine(`M1240 ${y - 26 + run * 26}h150l18 -9v18l-18 -9`, color, 2),
          ),
          drawText('CAT 6A', [1468, y + 8], 22),
          ...drawCloset(`IDF-${index + 1}`, 1020, index + 1),
        ];
      }),
      ...drawCloset('MDF', 404, 0),
    ]),
    drawTitleBlock([640, 1040, 920], 'BACKBONE RISER DIAGRAM', 'T-501', color),
  ];
}
