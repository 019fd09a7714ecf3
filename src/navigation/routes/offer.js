import OfferScreen from '../../screens/offer/OfferScreen';

export const OFFER_ROUTES = [{ name: 'Offer', component: OfferScreen }];
