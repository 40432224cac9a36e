import {
  DAY_COUNT,
  DEGREES_PER_DAY,
  DIAL_RADIUS,
  RADII,
  getDayOfMonth,
  getMonthStartIndex,
  getPolarPoint,
} from './geometry';

const GRIP_LINE_COUNT = 180;

function buildRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Formats a point of an SVG path to a hundredth of a unit. */
export function formatPolarPoint(radius: number, angle: number): string {
  const { x, y } = getPolarPoint(radius, angle);
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function buildRadialLine(angle: number, innerRadius: number, outerRadius: number): string {
  return `M${formatPolarPoint(innerRadius, angle)}L${formatPolarPoint(outerRadius, angle)}`;
}

/** Builds a clockwise arc of at most 180 degrees. */
function buildArc(radius: number, startAngle: number, endAngle: number): string {
  return `M${formatPolarPoint(radius, startAngle)}A${radius} ${radius} 0 0 1 ${formatPolarPoint(radius, endAngle)}`;
}

export function buildCircle(radius: number): string {
  return buildArc(radius, 0, 180) + buildArc(radius, 180, 360);
}

function buildTicks(length: number, includesDayOfMonth: (dayOfMonth: number) => boolean): string {
  return buildRange(DAY_COUNT)
    .filter((dayIndex) => includesDayOfMonth(getDayOfMonth(dayIndex)))
    .map((dayIndex) => buildRadialLine(dayIndex * DEGREES_PER_DAY, RADII.tickRing - length, RADII.tickRing))
    .join('');
}

/** A day's tick is at the centre of its sector, so a month starts half a day before its first tick. */
function getMonthStartAngle(monthIndex: number): number {
  return (getMonthStartIndex(monthIndex) - 0.5) * DEGREES_PER_DAY;
}

function buildMonthDividers(innerRadius: number, outerRadius: number): string {
  return buildRange(12)
    .map((monthIndex) => buildRadialLine(getMonthStartAngle(monthIndex), innerRadius, outerRadius))
    .join('');
}

export const MONTH_SEGMENTS = buildRange(12).map((monthIndex) => {
  const startAngle = getMonthStartAngle(monthIndex);
  const endAngle = getMonthStartAngle(monthIndex + 1);
  return {
    centreAngle: (startAngle + endAngle) / 2,
    bandPath: buildArc((RADII.face + RADII.seasonBand) / 2, startAngle, endAngle),
  };
});

/** The paths that are the same for every journal. */
export const SCALE_PATHS = {
  grip: buildRange(GRIP_LINE_COUNT)
    .map((index) => buildRadialLine((index * 360) / GRIP_LINE_COUNT, RADII.grip, DIAL_RADIUS - 1.5))
    .join(''),
  dayTicks: buildTicks(5.5, (dayOfMonth) => dayOfMonth !== 1 && dayOfMonth % 5 !== 0),
  fifthDayTicks: buildTicks(8.5, (dayOfMonth) => dayOfMonth % 5 === 0),
  firstDayTicks: buildTicks(13, (dayOfMonth) => dayOfMonth === 1),
  monthDividers: buildMonthDividers(RADII.face, RADII.monthRing),
  faceDividers: buildMonthDividers(RADII.hub, RADII.face),
  monthBaseline: buildArc(RADII.monthBaseline, -20, 20),
};
