import { roundedRect, type Picture } from '../../ui/shapes';
import { brand } from '../../ui/tokens';

/** The tread in section, crossed by the wear line. */
export const LOGO: Picture = {
  width: 32,
  height: 32,
  shapes: [
    { d: roundedRect(0, 0, 32, 32, 7), fill: brand.ink },
    {
      d: 'M6 9a1 1 0 0 1 1-1h3.8v10h2.8V8h4.8v10h2.8V8H25a1 1 0 0 1 1 1v12a3 3 0 0 1-3 3H9a3 3 0 0 1-3-3Z',
      fill: brand.paper,
    },
    { d: 'M3.5 14.8h25', stroke: brand.highlight, strokeWidth: 1.8 },
  ],
};
