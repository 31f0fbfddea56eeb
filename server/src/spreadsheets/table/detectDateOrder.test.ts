import {expect, test} from 'vitest';
import {detectDateOrder} from './detectDateOrder';

test.each([
  ['14/06/2008', 'day-first'],
  ['6/14/2008', 'month-first'],
])('the single cell %s makes the file %s', async (text, order) => {
  expect(await detectDateOrder(['03/04/2027', text], 2032)).toBe(order);
});

test.each(['05/06/2027', '2027-01-20', '20 Jan 2027', '31/02/2005'])(
  'the cell %s leaves 03/04/2027 ambiguous',
  async text => {
    expect(await detectDateOrder(['03/04/2027', text], 2032)).toEqual({
      text: '03/04/2027',
      dates: {'day-first': '2027-04-03', 'month-first': '2027-03-04'},
    });
  },
);

test('dates that are the same in both orders raise no question', async () => {
  expect(
    await detectDateOrder(['04/04/2027', '2027-01-02', ''], 2032),
  ).toBeTypeOf('string');
});
