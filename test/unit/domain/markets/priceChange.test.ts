import {
  computeChangeSince,
  estimateBasisPrice,
} from '../../../../src/domain/markets/priceChange';
import { buildQuote, NOW } from '../../../builders';

it.each([
  [25, 80],
  [-50, 200],
  [null, null],
])(
  'estimates the basis of a price of 100 after a change of %p%% as %p',
  (changePct, expectedPrice) => {
    expect(estimateBasisPrice(buildQuote({ price: 100, changePct }))).toBe(
      expectedPrice,
    );
  },
);

it('reports a rise from a negative price as positive', () => {
  expect(
    computeChangeSince({ t: NOW, v: -10 }, buildQuote({ price: 10 })),
  ).toEqual({ amount: 20, changePct: 200 });
});
