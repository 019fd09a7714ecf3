import { remembered } from './remembered';

test('a result is worked out once for each object and value', () => {
    const compute = jest.fn(({ balance }, months) => ({ share: balance / months }));
    const shareOf = remembered(compute);
    const [car, card] = [{ balance: 1200 }, { balance: 600 }];
    const shares = [shareOf(car, 12), shareOf(car, 6), shareOf(card, 12), shareOf(car, 12)];
    expect(shares.map(({ share }) => share)).toEqual([100, 200, 50, 100]);
    expect(compute).toHaveBeenCalledTimes(3);
});
