import { planTransfer } from '../transport.js';

function createTransferDay(activity, { transport, viaAirport }) {
  return { activity, ...(transport && { transport }), ...(viaAirport && { viaAirport }) };
}

const hasOvernightFerry = ({ nightCount }) => nightCount > 1;
const isLongTransfer = ({ viaAirport, nightCount }) => Boolean(viaAirport) || nightCount > 0;

/** A domestic flight to the port precedes the night aboard. */
function createInboundVoyageDays({ viaAirport }) {
  return [
    { ...createTransferDay('voyage', { transport: viaAirport && 'flight', viaAirport }), overnight: true },
    createTransferDay('toHome', { transport: 'ferry' }),
  ];
}

function createInboundDays(transfer) {
  if (transfer.nightCount === 0) {
    return [createTransferDay('arrival', transfer)];
  }
  return [
    { activity: 'arrival', overnight: true },
    ...(hasOvernightFerry(transfer) ? createInboundVoyageDays(transfer) : [createTransferDay('toHome', transfer)]),
  ];
}

function createOutboundDays(transfer) {
  if (transfer.nightCount === 0) {
    return [createTransferDay('departure', transfer)];
  }
  return [
    ...(hasOvernightFerry(transfer) ? [{ activity: 'voyage', overnight: true }] : []),
    { ...createTransferDay('toAirport', transfer), overnight: true },
    { activity: 'departure' },
  ];
}

/**
 * Returns the days of a stay with the journeys in and out filled in, and undefined for each day between them.
 * A stay too short for one whole day at a remote home is spent near the airport.
 *
 * @param {{ dayCount: number, arrivalAirport: string, departureAirport: string }} settings
 * @param {import('../types.js').Origin | null} origin
 * @returns {(import('../types.js').PlanDay | undefined)[]}
 */
export function createTransferDays({ dayCount, arrivalAirport, departureAirport }, origin) {
  if (dayCount === 1) {
    return [{ activity: 'dayVisit' }];
  }
  const inboundTransfer = planTransfer(origin, arrivalAirport);
  const inboundDays = createInboundDays(inboundTransfer);
  const outboundDays = createOutboundDays(planTransfer(origin, departureAirport));
  const freeDayCount = dayCount - inboundDays.length - outboundDays.length;
  const minFreeDayCount = isLongTransfer(inboundTransfer) ? 1 : 0;
  if (freeDayCount < minFreeDayCount) {
    return [
      { activity: 'arrival', overnight: true },
      ...Array.from({ length: dayCount - 2 }, () => ({ activity: 'airportStay', overnight: true })),
      { activity: 'departure' },
    ];
  }
  return [...inboundDays, ...Array.from({ length: freeDayCount }), ...outboundDays];
}
