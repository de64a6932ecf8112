import { validateQuote } from '../../../../src/domain/markets/validateQuote';
import { DAY_MS, HOUR_MS } from '../../../../src/utils/time';
import { buildQuote, NOW } from '../../../builders';

it('clamps a slightly early updatedAt to now', () => {
  const quote = buildQuote({ updatedAt: NOW + HOUR_MS });

  expect(validateQuote(quote, NOW).updatedAt).toBe(NOW);
});

it('rejects an updatedAt that is a day ahead', () => {
  const quote = buildQuote({ updatedAt: NOW + DAY_MS });

  expect(() => validateQuote(quote, NOW)).toThrow('updatedAt');
});

it('treats a changePct that is not finite as unknown', () => {
  const quote = buildQuote({ changePct: Infinity });

  expect(validateQuote(quote, NOW).changePct).toBeNull();
});
