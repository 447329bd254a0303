/** The root key of each resource. Live updates invalidate by these prefixes. */
export const queryKeys = {
  authMethods: ["authMethods"],
  profile: ["profile"],
  config: ["config"],
  storeMarks: ["storeMarks"],
  storeDetails: ["storeDetails"],
  applications: ["applications"],
  applicationOutcomes: ["applicationOutcomes"],
  applicationClaims: ["applicationClaims"],
  approvals: ["approvals"],
  recentReasons: ["recentReasons"],
  teamStores: ["teamStores"],
  teamMembers: ["teamMembers"],
  metrics: ["metrics"],
  notifications: ["notifications"],
  directory: ["directory"],
  articles: ["articles"],
} as const;
