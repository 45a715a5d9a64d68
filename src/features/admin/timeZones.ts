/** Returns the parts of an IANA name, city first: `America/New_York` gives New York and America. */
function listNameParts(timeZone: string): string[] {
  return timeZone.replace(/_/g, ' ').split('/').reverse();
}

export function formatTimeZone(timeZone: string): string {
  return listNameParts(timeZone).join(', ');
}

export function getTimeZoneCity(timeZone: string): string {
  return listNameParts(timeZone)[0];
}
