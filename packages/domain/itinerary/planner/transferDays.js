import { planTransfer } from '../transport.js';

function createTransferDay(activity, { transport, viaAirport }) {
  return { activity, ...(transport && { transport }), ...(viaAirport && { viaAirport }) };
}

function createVoyageDays({ nightCount }) {
  return nightCount > 1 ? [{ activity: 'voyage', overnight: true }] : [];
}

function createInboundDays(transfer) {
  if (transfer.nightCount === 0) {
    return [createTransferDay('arrival', transfer)];
  }
  return [
    { activity: 'arrival', overnight: true },
    ...createVoyageDays(transfer),
    createTransferDay('toHome', transfer),
  ];
}

function createOutboundDays(transfer) {
  if (transfer.nightCount === 0) {
    return [createTransferDay('departure', transfer)];
  }
  return [
    ...createVoyageDays(transfer),
    { ...createTransferDay('toAirport', transfer), overnight: true },
    { activity: 'departure' },
  ];
}

/**
 * Returns the days of a stay with the journeys in and out filled in, and undefined for each day between them.
 * A stay too short to reach a remote home is spent near the airport.
 *
 * @param {{ dayCount: number, arrivalAirport: string, departureAirport: string }} settings
 * @param {import('../types.js').Origin | null} origin
 * @returns {(import('../types.js').PlanDay | undefined)[]}
 */
export function createTransferDays({ dayCount, arrivalAirport, departureAirport }, origin) {
  if (dayCount === 1) {
    return [{ activity: 'dayVisit' }];
  }
  const inboundDays = createInboundDays(planTransfer(origin, arrivalAirport));
  const outboundDays = createOutboundDays(planTransfer(origin, departureAirport));
  const freeDayCount = dayCount - inboundDays.length - outboundDays.length;
  if (freeDayCount < 0) {
    return [
      { activity: 'arrival', overnight: true },
      ...Array.from({ length: dayCount - 2 }, () => ({ activity: 'airportStay', overnight: true })),
      { activity: 'departure' },
    ];
  }
  return [...inboundDays, ...Array.from({ length: freeDayCount }), ...outboundDays];
}
