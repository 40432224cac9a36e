// OWNER: trust
export interface DeviceAuthentication {}
