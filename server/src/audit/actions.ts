/** The keys are stored in `audit_entries.action`. The part before the dot is the subject's kind. */
export const AUDIT_ACTION_LABELS = {
  "user.created": "Added person",
  "user.updated": "Changed person",
  "user.deactivated": "Deactivated person",
  "user.reactivated": "Reactivated person",
  "user.unlocked": "Unlocked person",
  "user.passwordReset": "Reset password",
  "user.storesReassigned": "Reassigned all stores",
  "team.created": "Added team",
  "team.updated": "Changed team",
  "store.statusChanged": "Changed store status",
  "store.reassigned": "Reassigned store",
  "category.created": "Added category",
  "category.updated": "Changed category",
  "district.created": "Added district",
  "district.updated": "Changed district",
  "article.created": "Published article",
  "article.updated": "Changed article",
  "article.deleted": "Removed article",
  "administrator.created": "Added administrator",
  "administrator.passwordReset": "Reset administrator password",
  "file.imported": "Imported",
  "file.exported": "Exported",
};

export type AuditAction = keyof typeof AUDIT_ACTION_LABELS;
