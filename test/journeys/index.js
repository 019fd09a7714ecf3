import { acceptance } from './acceptance';
import { catchUp } from './catchUp';
import { detail } from './detail';
import { editor } from './editor';
import { extras } from './extras';
import { ledger } from './ledger';
import { month } from './month';
import { offers } from './offers';
import { oneOffs } from './oneOffs';
import { order } from './order';
import { progress } from './progress';
import { statements } from './statements';
import { strategies } from './strategies';
import { terms } from './terms';
import { trail } from './trail';

/**
 * Every journey, which drives the app as a user would. Jest has a runner for each area, since each
 * file pays for loading the app. Playwright has one for them all.
 */
export const JOURNEYS = {
    acceptance: { acceptance },
    debts: { editor, statements, terms, detail, extras },
    paying: { month, ledger, catchUp, progress },
    planning: { strategies, oneOffs, order, trail, offers },
};

/** An area's journeys as [name, journey, its place in its own file]. */
export const journeysIn = (area) =>
    Object.entries(JOURNEYS[area]).flatMap(([group, journeys]) =>
        Object.entries(journeys).map(([name, run], place) => [`${group}: ${name}`, run, place]),
    );
