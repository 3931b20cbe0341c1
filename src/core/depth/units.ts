/**
 * Depths are whole nanometres (millionths of a millimetre), so comparing them is exact.
 * In floating point, 1.7 + 0.25 falls short of 2.2 − 0.25.
 */
export type Nm = number;

export const DEPTH_UNITS = ['mm', '32nds'] as const;
export type DepthUnit = (typeof DEPTH_UNITS)[number];

export const NM_PER_INCH = 25_400_000;
export const NM_PER: Record<DepthUnit, Nm> = { mm: 1_000_000, '32nds': NM_PER_INCH / 32 };

export const fromMm = (mm: number): Nm => Math.round(mm * NM_PER.mm);
