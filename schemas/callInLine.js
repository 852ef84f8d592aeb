import { z } from 'zod';

// The server parses the number.
export const callInLineSchema = z.object({ callInLine: z.string() });
