import { createLimit, deleteLimit, updateLimit } from '@/api/resources/limits';

import { useGroupMutation } from './groupMutation';

export const useCreateLimit = () => useGroupMutation(createLimit);

export const useUpdateLimit = () => useGroupMutation(updateLimit);

export const useDeleteLimit = () => useGroupMutation(deleteLimit);
