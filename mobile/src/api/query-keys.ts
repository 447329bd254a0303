/** The root key of each resource. Live updates invalidate by these prefixes. */
export const queryKeys = {
  authMethods: ["authMethods"],
  profile: ["profile"],
  config: ["config"],
  ownStores: ["ownStores"],
  storeMarks: ["storeMarks"],
  storeDetails: ["storeDetails"],
  applications: ["applications"],
  applicationOutcomes: ["applicationOutcomes"],
  approvals: ["approvals"],
  teamStores: ["teamStores"],
  teamMembers: ["teamMembers"],
  metrics: ["metrics"],
  notifications: ["notifications"],
  directory: ["directory"],
  articles: ["articles"],
} as const;
