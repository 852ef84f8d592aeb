import { observable } from '@legendapp/state';

import { session$ } from './session';

/** The group that the user has just joined and has not yet been offered their absences for. */
export const absenceOfferGroupId$ = observable(null);

session$.userId.onChange(() => absenceOfferGroupId$.set(null));

export function offerAbsenceCopies(groupId) {
	absenceOfferGroupId$.set(groupId);
}
