import { oneOffs } from '../journeys/oneOffs';
import { order } from '../journeys/order';
import { strategies } from '../journeys/strategies';
import { app } from '../support/phoneApp';

test.each(Object.entries({ ...strategies, ...oneOffs, ...order }))('%s', (_, journey) =>
    journey(app),
);
