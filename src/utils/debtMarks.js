import { bandColor } from '../constants/theme';
import { targetOrder } from '../engine';

/**
 * Each debt's one `number` and `color`, by id, for every screen. The number is its place in the
 * plan. The colour goes by the order entered, so it is the same under every strategy.
 */
export const debtMarks = ({ all, loans }, plan) => {
    const places = new Map(targetOrder(loans, plan).map((id, place) => [id, place + 1]));
    return new Map(
        all.map(({ id }, index) => [id, { number: places.get(id), color: bandColor(index) }]),
    );
};
