/** The tone that marks each kind of trip, in the plot and in the timeline's chips. */
export const TRIP_TONES = { near: 'primary', far: 'warning', overnight: 'accent' };
