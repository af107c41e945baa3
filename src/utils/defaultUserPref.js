/** The local mute and volume of a user whom the rider has not adjusted. */
export default Object.freeze({muted: false, volumePct: 100});
