export const isPhotoCall = ({ path }) => path.endsWith("/photos");
export const isStepsCall = ({ path }) => path.endsWith("/status");

/** The ids of the photo or the steps that a call carries. */
export function eventIdsOf(call) {
  if (isPhotoCall(call)) return [JSON.parse(call.headers["Job-Photo"]).id];
  return isStepsCall(call) ? call.body.events.map(({ id }) => id) : [];
}
