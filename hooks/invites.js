export function usePendingInviteRedirect() {}
