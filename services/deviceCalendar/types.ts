// OWNER: surfaces
export interface DeviceCalendar {}
