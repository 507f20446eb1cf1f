/** The geometry of the sample floor plan in pixels, shared by its drawing and its pins. */
export const PLAN_WIDTH = 1400;
export const PLAN_HEIGHT = 2200;

export interface PlanRoom {
  /** The `location` of the drops in this room. */
  location: string;
  usage: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

const MARGIN = 90;
const ROOM_WIDTH = 510;
const ROOM_HEIGHT = 370;

export const CORRIDOR: PlanRoom = {
  location: 'East corridor',
  usage: 'Corridor',
  x: MARGIN + ROOM_WIDTH,
  y: MARGIN,
  width: PLAN_WIDTH - 2 * (MARGIN + ROOM_WIDTH),
  height: 5 * ROOM_HEIGHT,
};

/** Rooms alternate between the left and the right of the corridor, from the top. */
export const PLAN_ROOMS: PlanRoom[] = [
  { location: 'Room 201', usage: 'Classroom' },
  { location: 'Room 202', usage: 'Classroom' },
  { location: 'Room 203', usage: 'Classroom' },
  { location: 'Room 204', usage: 'Classroom' },
  { location: 'Room 205', usage: 'Science lab' },
  { location: 'Room 206', usage: 'Classroom' },
  { location: 'Room 207', usage: 'Classroom' },
  { location: 'Room 208', usage: 'Staff room' },
  { location: 'IDF-2', usage: 'Telecom' },
  { location: 'Stair B', usage: 'Exit' },
].map((room, index) => ({
  ...room,
  x: index % 2 === 0 ? MARGIN : CORRIDOR.x + CORRIDOR.width,
  y: MARGIN + Math.floor(index / 2) * ROOM_HEIGHT,
  width: ROOM_WIDTH,
  height: ROOM_HEIGHT,
}));

/** Converts fractions of the room at `location` to fractions of the whole plan. */
export function getPlanPosition(location: string, [roomX, roomY]: readonly [number, number]) {
  const room = [CORRIDOR, ...PLAN_ROOMS].find((candidate) => candidate.location === location);
  if (!room) throw new Error(`The plan has no room for location ${location}`);
  return {
    x: (room.x + roomX * room.width) / PLAN_WIDTH,
    y: (room.y + roomY * room.height) / PLAN_HEIGHT,
  };
}
