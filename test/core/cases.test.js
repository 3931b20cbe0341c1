import fs from 'node:fs';
import path from 'node:path';

import { fromMm, NM_PER } from '../../src/core/depth/units';
import { ageOn, readDotCode } from '../../src/core/input/dot-code';
import { readGauge } from '../../src/core/input/gauge';
import { readOdometer } from '../../src/core/input/odometer';
import { recordOf } from '../../src/core/lists';
import { measurePhoto } from '../../src/core/reading/photo';
import { depthOfTire } from '../../src/core/trend/series';
import { trendOf } from '../../src/core/trend/trend';
import { GROOVES } from '../../src/core/vehicle';
import { assessCheck } from '../../src/core/verdict/vehicle';
import { checkOf } from '../support/build';

const mm = (nm) => nm / NM_PER.mm;
const orRefused = (result, read) =>
  result.status === 'refused' ? { refused: true } : read(result);

const KINDS = {
  verdict({ tires, country, vehicle, winter, date }) {
    const check = checkOf(tires, { country, type: vehicle, winter, date });
    const assessment = assessCheck(check);
    return {
      ruleId: check.lines.rule.id,
      legalMm: mm(check.lines.legalNm),
      recommendedMm: mm(check.lines.recommendedNm),
      verdict: assessment.verdict,
      tires: recordOf(Object.keys(tires), (position) => {
        const tire = assessment.tires.find((each) => each.position === position);
        return {
          verdict: tire.verdict,
          grooves: GROOVES.map(
            (name) => tire.grooves.find(({ groove }) => groove === name)?.verdict ?? null,
          ),
          worst: tire.advice?.worst ?? null,
          best: tire.advice?.best ?? null,
          wear: tire.wear.map(({ cause }) => cause).sort(),
        };
      }),
      flags: assessment.flags.map(({ worn, other }) => `${worn}<${other}`).sort(),
    };
  },

  gauge: ({ text, unit }) =>
    orRefused(readGauge(text, unit), ({ status, depthNm, confirm }) =>
      status === 'empty' ? { mm: null } : { mm: mm(depthNm), confirm },
    ),

  odometer: ({ text }) => orRefused(readOdometer(text), ({ value }) => ({ value })),

  dot: ({ text, today }) =>
    orRefused(readDotCode(text, today), ({ code }) => (code ? ageOn(code, today) : {})),

  photo: ({ coin, taps, imagePxPerPoint }) =>
    orRefused(measurePhoto(coin, taps, imagePxPerPoint), ({ valueNm, errorNm }) => ({
      mm: mm(valueNm),
      errorMm: mm(errorNm),
    })),

  trend({ checks, recommendedMm }) {
    const recommendedNm = fromMm(recommendedMm);
    const entries = checks.map(({ odometer, restart = false, winter = false, ...given }, seq) => {
      const check = checkOf({ FL: [given.mm ?? 'us-penny:covered'] });
      const [tire] = assessCheck({ ...check, lines: { ...check.lines, recommendedNm } }).tires;
      return { seq, odometer, restart, winter, ...depthOfTire(tire, recommendedNm) };
    });
    const trend = trendOf(entries, recommendedNm);
    if (trend.status !== 'estimate') return { status: trend.status };
    return {
      status: trend.status,
      ratePer10k: mm(trend.rateNm),
      rateError: mm(trend.rateErrorNm),
      remaining: trend.remaining,
      lowPrecision: trend.lowPrecision !== null,
    };
  },
};

expect.addEqualityTesters([
  (a, b) => (typeof a === 'number' && typeof b === 'number' ? Math.abs(a - b) <= 0.001 : undefined),
]);

const folder = path.resolve(process.env.CASES_DIR ?? path.join(__dirname, '../cases'));

describe.each(fs.readdirSync(folder).filter((file) => file.endsWith('.json')))('%s', (file) => {
  const cases = JSON.parse(fs.readFileSync(path.join(folder, file), 'utf8'));
  for (const example of cases) {
    test(example.name, () => {
      expect(KINDS[path.basename(file, '.json')](example)).toEqual(example.expect);
    });
  }
});
