export const LOCATION_UNAVAILABLE_NOTE = 'location unavailable';
export const NO_ROUTE_MESSAGE = 'No scene matched and no default set';
export const NOT_INSTALLED_MESSAGE = 'Target app not installed';
export const IMPRECISE_LOCATION_NOTE = 'Precise Location is off';
