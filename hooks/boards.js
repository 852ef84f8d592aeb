import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
	addBoardEntries,
	createBoard,
	deleteBoard,
	fetchBoards,
	regenerateBoardLink,
	removeBoardEntry,
	renameBoard,
} from '@/api/resources/boards';
import { playSuccessHaptic } from '@/services/haptics';

import { buildUserKey } from './queryKeys';

const BOARDS_KEY = buildUserKey('boards');

// No live event reports a change in a group that the user is not a member of.
export const useBoards = () =>
	useQuery({ queryKey: BOARDS_KEY, queryFn: fetchBoards, staleTime: 0 });

const replaceBoard = (boards, board) => boards.map((item) => (item.id === board.id ? board : item));

/** Stores `applyResult(boards, response, variables)`, so that no revoked code stays on screen. */
function useBoardMutation(sendWrite, applyResult = replaceBoard) {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (variables) => sendWrite(variables),
		onSuccess: async (response, variables) => {
			playSuccessHaptic();
			await queryClient.cancelQueries({ queryKey: BOARDS_KEY });
			queryClient.setQueryData(BOARDS_KEY, (boards) => applyResult(boards, response, variables));
		},
		onError: () => queryClient.invalidateQueries({ queryKey: BOARDS_KEY }),
	});
}

const omitBoard = (boards, boardId) => boards.filter((board) => board.id !== boardId);

export const useCreateBoard = () =>
	useBoardMutation(createBoard, (boards, board) => [...omitBoard(boards, board.id), board]);

export const useDeleteBoard = () =>
	useBoardMutation(deleteBoard, (boards, _, boardId) => omitBoard(boards, boardId));

export const useRenameBoard = () => useBoardMutation(renameBoard);

export const useRegenerateBoardLink = () => useBoardMutation(regenerateBoardLink);

export const useAddBoardEntries = () => useBoardMutation(addBoardEntries);

export const useRemoveBoardEntry = () => useBoardMutation(removeBoardEntry);
