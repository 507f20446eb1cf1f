import type { DropType, Template } from '../../services/models/entities';
import { NO_STAGES } from '../../services/models/factories';

export const DROP_TYPES: DropType[] = [
  { id: 'data', name: 'Data' },
  { id: 'voice', name: 'Voice' },
  { id: 'accessPoint', name: 'Access point' },
  { id: 'camera', name: 'Camera' },
  { id: 'cardReader', name: 'Card reader' },
  { id: 'speaker', name: 'Speaker' },
];

export const TEMPLATES: Template[] = [
  { id: 'workstation', name: 'Workstation', size: 2, dropTypeId: 'data', defaultFlags: NO_STAGES },
  { id: 'labBench', name: 'Lab bench', size: 4, dropTypeId: 'data', defaultFlags: NO_STAGES },
  {
    id: 'ceilingAccessPoint',
    name: 'Ceiling AP',
    size: 2,
    dropTypeId: 'accessPoint',
    defaultFlags: { ...NO_STAGES, roughPulled: true },
  },
  { id: 'domeCamera', name: 'Dome camera', size: 1, dropTypeId: 'camera', defaultFlags: NO_STAGES },
];

export interface Outlet {
  dropTypeId: string;
  size: number;
  /** Possible locations. An outlet without them is in a numbered room. */
  locations?: readonly string[];
}

function repeatOutlet(count: number, outlet: Outlet): Outlet[] {
  return Array<Outlet>(count).fill(outlet);
}

/** An outlet is repeated in proportion to its frequency. */
export const BUILDING_OUTLETS: readonly Outlet[] = [
  ...repeatOutlet(9, { dropTypeId: 'data', size: 2 }),
  ...repeatOutlet(5, { dropTypeId: 'data', size: 1 }),
  ...repeatOutlet(2, { dropTypeId: 'data', size: 4 }),
  { dropTypeId: 'data', size: 3 },
  ...repeatOutlet(2, { dropTypeId: 'voice', size: 1 }),
  ...repeatOutlet(2, { dropTypeId: 'accessPoint', size: 2 }),
  ...repeatOutlet(2, { dropTypeId: 'speaker', size: 1 }),
  ...repeatOutlet(2, {
    dropTypeId: 'camera',
    size: 1,
    locations: ['North corridor', 'West corridor', 'Stair A', 'Stair C', 'Elevator lobby'],
  }),
  { dropTypeId: 'cardReader', size: 1, locations: ['North door', 'West door', 'Staff entrance'] },
];

export const SECURITY_OUTLETS: readonly Outlet[] = [
  ...repeatOutlet(5, {
    dropTypeId: 'camera',
    size: 1,
    locations: ['Dock 1', 'Dock 2', 'Dock 3', 'Aisle 4', 'Aisle 9', 'Fuel island', 'Trailer yard'],
  }),
  { dropTypeId: 'cardReader', size: 1, locations: ['Main gate', 'Driver entrance', 'Dispatch'] },
];

export const ROUTINE_NOTES = [
  '10 ft service loop above the ceiling grid.',
  'Surface raceway on the block wall.',
  'Moved 3 ft left to clear the whiteboard.',
  'Mounted at 48" per the architect.',
  'Shares a sleeve with the room next door.',
  'Plenum cable. Firestopped at the corridor wall.',
  'Floor box, under the carpet tile.',
  'Long run, about 270 ft.',
];

export const ATTENTION_NOTES = [
  'Failed wiremap: pair 4-5 open. Re-terminate at the jack.',
  'No pathway. Waiting on the electrician for conduit.',
  'Jacket nicked at the tray. Needs a re-pull.',
  'Back box is buried behind drywall.',
  'Room locked. Ask the super for a key.',
  'Failed NEXT at 250 MHz. Check the untwist at the panel.',
  'Ceiling closed before the pull. Needs an access panel.',
];
