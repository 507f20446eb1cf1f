import { COLORS } from '../ui/colors';

/** A plan is white paper in both themes, so whatever lies on it uses the light theme's colors. */
export const PLAN_COLORS = COLORS.light;
