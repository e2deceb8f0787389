export const routes = [{ name: 'Itinerary', getComponent: () => require('./ItineraryScreen.js').ItineraryScreen }];
