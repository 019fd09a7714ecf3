/** The first of 1, 2, 5, 10, 20, 50… that is at least `least`. */
export const roundStep = (least) => {
    const power = 10 ** Math.floor(Math.log10(Math.max(1, least)));
    return power * [1, 2, 5, 10].find((factor) => factor * power >= least);
};
