/**
 * @typedef {import('../text/localizedText.js').LocalizedText} LocalizedText
 * @typedef {import('../postal/geometry.js').Coordinates} Coordinates
 * @typedef {'relaxed' | 'standard' | 'active'} Pace
 * @typedef {'rail' | 'ferry' | 'flight' | 'flightAndFerry'} Transport
 */

/**
 * The sponsor's home.
 *
 * @typedef {import('../postal/postalTable.js').PostalAddress & { postalCode: string, landmassId: string }} Origin
 */

/**
 * @typedef {Coordinates & { code: string, name: LocalizedText, romanName: string, landmassId?: string }} Airport
 */

/**
 * @typedef {object} Destination
 * @property {string} id Its Japanese name.
 * @property {string} type A key of NAME_TEMPLATES.
 * @property {LocalizedText} name
 * @property {string} romanName The proper name alone, for short labels.
 * @property {string} prefecture
 * @property {string} city
 * @property {number} latitude
 * @property {number} longitude
 * @property {string} landmassId
 * @property {number} firstMonth Of its season.
 * @property {number} lastMonth
 * @property {number} relativeRank From 0, the best known of its prefecture, towards 1.
 */

/**
 * One day of a plan. Its date follows from its index.
 *
 * @typedef {object} PlanDay
 * @property {string} [activity] A key of ACTIVITIES. A day without one is a gap.
 * @property {string} [destinationId] For 'trip'.
 * @property {Transport} [transport] Absent for local travel.
 * @property {string} [viaAirport] The local end of a domestic flight to or from the gateway.
 * @property {boolean} [overnight] The day ends away from the sponsor's town, so the next one starts there.
 * @property {string} [details] The user's text: the whole of a 'custom' day, and an addition to any other.
 * @property {number} [distanceKm] Replaces the computed distance.
 * @property {string} [lodging] Replaces the default lodging.
 * @property {string} [contact] Replaces the sponsor as the contact.
 * @property {boolean} [isEdited] Planning again keeps this day.
 */

/**
 * @typedef {object} PlanSettings
 * @property {string} arrivalDate
 * @property {number} dayCount Arrival and departure days included.
 * @property {Pace} [pace] Defaults to 'standard'.
 * @property {boolean} [isSponsorWorking] Defaults to true, which keeps far trips on weekends.
 * @property {string} [arrivalAirport] IATA code. Defaults to the gateway of the sponsor's home.
 * @property {string} [departureAirport] Defaults to `arrivalAirport`.
 */

/**
 * @typedef {Required<PlanSettings> & { postalCode?: string, isConfirmed: boolean, days: PlanDay[] }} Plan
 *   `postalCode` is the home that the suggestions were made for.
 */

/**
 * A day as the timeline shows it and the schedule of stay prints it.
 *
 * @typedef {object} DescribedDay
 * @property {number} index
 * @property {string} date
 * @property {string | undefined} activity
 * @property {LocalizedText} title
 * @property {Transport | undefined} transport
 * @property {LocalizedText | null} transportText
 * @property {string} printedActivity Japanese, followed by the user's details. '' for a gap.
 * @property {Destination | null} destination
 * @property {Airport | null} airport
 * @property {number | null} distanceKm Straight-line, from home.
 * @property {'near' | 'far' | null} range Null for a day that is not a trip.
 * @property {boolean} overnight
 * @property {LocalizedText | null} lodging Null at the sponsor's home, after departure, and when it is missing.
 * @property {string | undefined} contact
 */

export {};
