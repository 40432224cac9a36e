// OWNER: trust
export interface ScreenPrivacy {}
