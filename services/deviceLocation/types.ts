// OWNER: places
export interface DeviceLocation {}
