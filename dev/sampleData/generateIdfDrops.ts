import type { Drop, Idf } from '../../services/models/entities';
import { buildSampleDrop } from './buildSampleDrop';
import { ATTENTION_NOTES, BUILDING_OUTLETS, ROUTINE_NOTES, type Outlet } from './catalog';
import { createRandom, type Random } from './random';
import type { Timeline } from './timeline';

const PORTS_PER_PANEL = 48;
const DROPS_PER_ROOM = 6;
const ROUTINE_NOTE_RATE = 0.07;

export interface IdfWorkload {
  /** Starts each cable ID: level 3 gives `3A-001` and `Room 301`. The MDF is level 0, `MA-001`. */
  level: number;
  dropCount: number;
  /** How many drops have each stage, in the order of `STAGES`. No count exceeds the previous. */
  stageCounts: readonly [number, number, number, number];
  attentionCount?: number;
  outlets?: readonly Outlet[];
  /** Leaves panel A and the first eight rooms to drops that are listed one by one. */
  reservesFirstPanel?: boolean;
}

/** Returns a function that takes the next `size` ports. A drop never spans two patch panels. */
function createPortAllocator({ level, reservesFirstPanel }: IdfWorkload) {
  let panelIndex = reservesFirstPanel ? 1 : 0;
  let usedPortCount = 0;
  return (size: number): string[] => {
    if (usedPortCount + size > PORTS_PER_PANEL) {
      panelIndex++;
      usedPortCount = 0;
    }
    const prefix = `${level || 'M'}${String.fromCharCode('A'.charCodeAt(0) + panelIndex)}-`;
    return Array.from({ length: size }, () => prefix + String(++usedPortCount).padStart(3, '0'));
  };
}

/** Returns each drop's rank in the order of work: room by room, with some overlap. */
function generateWorkRanks(dropCount: number, random: Random): number[] {
  let roomPriority = 0;
  const entries = Array.from({ length: dropCount }, (_, index) => {
    if (index % DROPS_PER_ROOM === 0) roomPriority = random.nextFraction();
    return { index, priority: roomPriority + random.nextFraction() * 0.25 };
  });
  const ranks = Array<number>(dropCount);
  entries
    .sort((left, right) => left.priority - right.priority)
    .forEach((entry, rank) => (ranks[entry.index] = rank));
  return ranks;
}

function listStagePositions(rank: number, { stageCounts, dropCount }: IdfWorkload): number[] {
  return stageCounts
    .filter((count) => rank < count)
    .map((count, stageIndex) => {
      // A stage that is finished for the whole IDF ended before this week.
      const endPosition = count === dropCount ? 0.5 + stageIndex * 0.08 : 1;
      return (endPosition * (rank + 1)) / (count + 1);
    });
}

/** Flagged drops are spread evenly over the ranks that are not complete. */
function listAttentionRanks({ stageCounts, dropCount, attentionCount = 0 }: IdfWorkload) {
  const completeCount = stageCounts[3];
  const step = Math.floor((dropCount - completeCount) / attentionCount);
  return Array.from({ length: attentionCount }, (_, index) => completeCount + index * step);
}

export function generateIdfDrops(idf: Idf, workload: IdfWorkload, getTime: Timeline): Drop[] {
  const random = createRandom(idf.id);
  const allocatePorts = createPortAllocator(workload);
  const attentionRanks = new Set(listAttentionRanks(workload));
  const firstRoomNumber = workload.level * 100 + (workload.reservesFirstPanel ? 9 : 1);

  return generateWorkRanks(workload.dropCount, random).map((rank, index) => {
    const { dropTypeId, size, locations } = random.pickItem(workload.outlets ?? BUILDING_OUTLETS);
    const roomNumber = firstRoomNumber + Math.floor(index / DROPS_PER_ROOM);
    const attention = attentionRanks.has(rank);
    const hasNotes = attention || random.nextFraction() < ROUTINE_NOTE_RATE;
    const values = {
      projectId: idf.projectId,
      idfId: idf.id,
      dropTypeId,
      cableIds: allocatePorts(size),
      location: locations
        ? random.pickItem(locations)
        : `Room ${String(roomNumber).padStart(3, '0')}`,
      attention,
      notes: hasNotes ? random.pickItem(attention ? ATTENTION_NOTES : ROUTINE_NOTES) : '',
    };
    return buildSampleDrop(values, listStagePositions(rank, workload), getTime);
  });
}
