import { circle, roundedRect, type Picture, type Shape } from '../../ui/shapes';
import { brand, type Palette } from '../../ui/tokens';

export const GROOVE_PITCH = 56;

/** The tread in section. A gauge or an arrow stands over groove 0, 1 or 2. */
export function treadPicture(
  active: number,
  withGauge: boolean,
  { drawing, ink }: Palette,
): Picture {
  const x = 84 + GROOVE_PITCH * active;
  const gauge = [
    { d: roundedRect(x - 6, 0, 12, 28, 3), fill: ink },
    { d: `M${x - 20} 29h40M${x} 29v22`, stroke: ink, strokeWidth: 4 },
  ];
  const arrow = [{ d: `M${x} 6v34M${x - 6} 33l6 8 6-8`, stroke: ink, strokeWidth: 3 }];
  const tread = 'M28 72V52q0-20 20-20h28v20h16V32h40v20h16V32h40v20h16V32h28q20 0 20 20v20Z';
  return {
    width: 280,
    height: 72,
    shapes: [{ d: tread, fill: drawing }, ...(withGauge ? gauge : arrow)],
  };
}

const pickedOut = (d: string): Shape => ({
  d,
  fill: brand.highlight,
  stroke: brand.ink,
  strokeWidth: 1,
});

/** The tread from above, with the shoulder's marker in line with the bars. */
export function markerPicture({ drawing, sunken, ink, background }: Palette): Picture {
  const grooves = [116, 168, 220];
  const sipes = [12, 30, 68, 86].map(
    (y) => `M88 ${y}l20-5M138 ${y}l22-5M190 ${y}l22-5M242 ${y}l26-5`,
  );
  return {
    width: 280,
    height: 96,
    shapes: [
      { d: roundedRect(0, 0, 280, 96, 14), fill: sunken },
      { d: 'M80 0h186a14 14 0 0 1 14 14v68a14 14 0 0 1-14 14H80Z', fill: drawing },
      { d: grooves.map((x) => `M${x} 0h14v96h-14Z`).join(''), fill: background },
      { d: sipes.join(''), stroke: background, strokeWidth: 2 },
      { d: 'M78 48h192', stroke: ink, strokeWidth: 1.5, strokeDasharray: '2 5' },
      ...grooves.map((x) => pickedOut(`M${x} 41h14v14h-14Z`)),
      pickedOut('M54 37l20 11-20 11Z'),
      {
        d: 'M9 42h10M14 42v12M23 42l3.5 12 3.5-10 3.5 10L37 42M43 42v12',
        stroke: ink,
        strokeWidth: 2,
      },
    ],
  };
}

/** One groove in section, with the tread level with its wear bar or above it. */
export function barPicture(flush: boolean, { drawing }: Palette): Picture {
  const top = flush ? 26 : 2;
  const tread = { d: `M0 ${top}h44V40h32V${top}h44V54H0Z`, fill: drawing };
  return { width: 120, height: 54, shapes: [tread, pickedOut('M44 26h32v14H44Z')] };
}

/** From the side: the camera level with the tread, and the coin against the groove's near wall. */
export function holdPicture({ drawing, ink, surface }: Palette): Picture {
  return {
    width: 280,
    height: 96,
    shapes: [
      { d: 'M150 96V60q0-20 20-20h26v16h14V40h36v16h14V40h20v56Z', fill: drawing },
      pickedOut(roundedRect(196, 6, 6, 50, 2)),
      { d: 'M36 40L194 7M36 40h130', stroke: ink, strokeWidth: 1.5, strokeDasharray: '2 5' },
      { d: 'M8 30l22-6q4-1 4 4v56q0 4-4 5l-22 6q-4 1-4-4V35q0-4 4-5Z', fill: ink },
      { d: circle(26, 39, 3.5), fill: surface },
      { d: 'M48 72h90M54 67l-6 5 6 5M132 67l6 5-6 5', stroke: ink, strokeWidth: 1.5 },
    ],
  };
}

/** The top of a wheel from the side. The code's letters are laid over its sidewall. */
export function sidewallPicture({ sunken, drawing, surface }: Palette): Picture {
  return {
    width: 280,
    height: 110,
    shapes: [
      { d: 'M0 44Q140-32 280 44v66H0Z', fill: sunken },
      { d: 'M3 43Q140-30 277 43', stroke: drawing, strokeWidth: 7, strokeDasharray: '12 12' },
      { d: 'M36 110Q140 50 244 110', fill: surface, stroke: drawing, strokeWidth: 3 },
    ],
  };
}
