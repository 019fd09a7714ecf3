export const FULL_RUN = process.env.FULL === '1';

/** How many cases a seeded test tries: a few by default, and all of them under `FULL=1`. */
export const seedCount = (quick, full) => (FULL_RUN ? full : quick);
